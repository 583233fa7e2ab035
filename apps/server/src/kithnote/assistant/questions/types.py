from dataclasses import dataclass
from decimal import Decimal
from enum import Enum, auto

from kithnote.assistant.questions.periods import Period
from kithnote.catalog.enums import ItemKind
from kithnote.catalog.schemas import CatalogItem
from kithnote.catalog.service import DOSE_CODES, FLUID_CODE, ITEMS_BY_CODE

FEVER_CODE = "fever"


class QuestionKind(Enum):
    LATEST = auto()
    FIRST = auto()
    HIGHEST = auto()
    LOWEST = auto()
    AVERAGE = auto()
    SUMMARY = auto()
    """Of one topic in a period, or of the whole period if there is no topic."""
    MEDICATION_LIST = auto()
    ALLERGY_LIST = auto()
    CONCERN_LIST = auto()
    CONTACT_LIST = auto()
    ABOUT_PERSON = auto()
    ABOUT_ASSISTANT = auto()
    MEDICAL_ADVICE = auto()
    UNSUPPORTED = auto()


@dataclass(frozen=True)
class Topic:
    label: str
    item_codes: tuple[str, ...] = ()
    medication_names: tuple[str, ...] = ()
    """Restricts doses to these listed medications."""
    search_words: tuple[str, ...] = ()
    """Restricts observations to those whose text has all of these words."""
    related_item_codes: tuple[str, ...] = ()
    """The items that match `search_words` whatever their text is."""

    @property
    def items(self) -> list[CatalogItem]:
        return [ITEMS_BY_CODE[item_code] for item_code in self.item_codes]

    @property
    def is_about_doses(self) -> bool:
        return bool(self.item_codes) and set(self.item_codes) <= set(DOSE_CODES)

    @property
    def measured_item(self) -> CatalogItem | None:
        """The first item that takes a number, if all numbers of the topic have one unit."""
        items = [item for item in self.items if item.unit]
        return items[0] if len({item.unit for item in items}) == 1 else None

    @property
    def is_cumulative(self) -> bool:
        """Whether the numbers add up, as drinks and minutes do and temperatures do not."""
        item = self.measured_item
        return item is not None and (item.kind == ItemKind.WELLNESS or item.code == FLUID_CODE)


@dataclass(frozen=True)
class Threshold:
    label: str
    is_upper: bool
    """Whether the question is about the readings above it."""
    canonical_value: Decimal | None = None
    """None stands for the end of the person's range."""


@dataclass(frozen=True)
class Question:
    kind: QuestionKind
    topic: Topic | None = None
    period: Period | None = None
    threshold: Threshold | None = None
    reading_count: int | None = None
    """The number in "the last three readings"."""
    ignored_words: tuple[str, ...] = ()
    """The words that no other field accounts for. The answer must name them."""
