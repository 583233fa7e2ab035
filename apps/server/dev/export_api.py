"""Write the OpenAPI file and the app's catalog seed: `python -m dev.export_api`."""

import json
from pathlib import Path

from dev.settings import DevSettings
from kithnote.catalog.service import CATALOG
from kithnote.gateways import create_gateways
from kithnote.main import create_app

SERVER_DIRECTORY = Path(__file__).parent.parent
OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"
CATALOG_SEED_PATH = SERVER_DIRECTORY.parent / "mobile/src/services/api/generated/catalog.json"


def write_json(path: Path, document: object) -> None:
    path.write_text(json.dumps(document, indent=2, ensure_ascii=False) + "\n", encoding="utf-8")


def main() -> None:
    settings = DevSettings()
    write_json(OPENAPI_PATH, create_app(settings, create_gateways(settings)).openapi())
    write_json(CATALOG_SEED_PATH, CATALOG.model_dump(mode="json", by_alias=True))


if __name__ == "__main__":
    main()
