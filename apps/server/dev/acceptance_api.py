"""The development API on an empty database that is dropped on SIGINT, for the app's tests."""

from pathlib import Path
from tempfile import TemporaryDirectory

from dev.api import serve_api
from dev.databases import create_temporary_database
from dev.settings import DevSettings
from kithnote.migrations.upgrade import upgrade_database


def main() -> None:
    with (
        create_temporary_database(DevSettings().database_url) as database_url,
        TemporaryDirectory() as upload_directory,
    ):
        upgrade_database(database_url)
        serve_api(DevSettings(database_url=database_url, upload_directory=Path(upload_directory)))


if __name__ == "__main__":
    main()
