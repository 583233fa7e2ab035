"""Create, migrate and seed the development database: `python -m dev.prepare_database`."""

from dev.databases import create_database
from dev.seed.database import seed_database
from dev.settings import DevSettings
from kithnote.database import run_database_job
from kithnote.migrations.upgrade import upgrade_database


def main() -> None:
    database_url = DevSettings().database_url
    create_database(database_url)
    upgrade_database(database_url)
    run_database_job(database_url, seed_database)


if __name__ == "__main__":
    main()
