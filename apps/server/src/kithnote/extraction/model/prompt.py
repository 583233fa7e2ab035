import json
from importlib.resources import files

from kithnote.catalog.schemas import CatalogItem
from kithnote.extraction.types import ExtractionInput

_INSTRUCTIONS = files(__package__).joinpath("instructions.txt").read_text(encoding="utf-8")


def build_prompt_messages(extraction_input: ExtractionInput) -> list[dict[str, str]]:
    """The system message never varies, so a model server can cache it."""
    catalog_lines = [_describe_item(item) for item in extraction_input.catalog.items]
    local_time = extraction_input.sent_at.astimezone(extraction_input.time_zone)
    request = {
        "context_summary": extraction_input.context_summary,
        "conditions": list(extraction_input.conditions),
        "medication_names": list(extraction_input.medication_names),
        "history": [
            {"sender": message.sender, "text": message.text} for message in extraction_input.history
        ],
        "local_time": f"{local_time:%A %Y-%m-%dT%H:%M}",
        "message": extraction_input.text,
    }
    return [
        {"role": "system", "content": _INSTRUCTIONS + "\n".join(catalog_lines)},
        {"role": "user", "content": json.dumps(request, ensure_ascii=False)},
    ]


def _describe_item(item: CatalogItem) -> str:
    symbols = ", ".join(unit.symbol for unit in item.units)
    return " | ".join([item.code, item.label, item.category, item.kind, symbols])
