"""Write the OpenAPI file and the data that the app bundles: `python -m dev.export_api`."""

import json
from importlib.resources import files
from pathlib import Path

from dev.settings import DevSettings
from kithnote.catalog.service import CATALOG
from kithnote.gateways import create_gateways
from kithnote.main import create_app

SERVER_DIRECTORY = Path(__file__).parent.parent
OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"
GENERATED_DIRECTORY = SERVER_DIRECTORY.parent / "mobile/src/services/api/generated"


def write_json(path: Path, document: object) -> None:
    path.write_text(json.dumps(document, indent=2, ensure_ascii=False) + "\n", encoding="utf-8")


def list_city_time_zones() -> list[str]:
    lines = files("tzdata.zoneinfo").joinpath("zone.tab").read_text(encoding="utf-8").splitlines()
    return sorted(line.split("\t")[2] for line in lines if not line.startswith("#"))


def main() -> None:
    settings = DevSettings()
    write_json(OPENAPI_PATH, create_app(settings, create_gateways(settings)).openapi())
    write_json(GENERATED_DIRECTORY / "catalog.json", CATALOG.model_dump(mode="json", by_alias=True))
    write_json(GENERATED_DIRECTORY / "timeZones.json", list_city_time_zones())


if __name__ == "__main__":
    main()
