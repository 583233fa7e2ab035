from decimal import Decimal

from pydantic import Field, computed_field

from kithnote.catalog.enums import Category, ItemKind, UnitSystem
from kithnote.schemas import ApiModel, Number


class Unit(ApiModel):
    """A unit of an item. The canonical value is `(value - offset) * factor`."""

    symbol: str
    min: Number = Field(description="Lowest plausible value in this unit, inclusive.")
    max: Number = Field(description="Highest plausible value in this unit, inclusive.")
    decimals: int = Field(default=0, description="Fraction digits that are always displayed.")
    system: UnitSystem | None = Field(default=None, description="System that prefers this unit.")
    aliases: list[str] = Field(default=[], exclude=True)
    factor: Number = Decimal(1)
    offset: Number = Decimal(0)


class CatalogItem(ApiModel):
    code: str
    label: str
    category: Category
    kind: ItemKind
    synonyms: list[str] = Field(default=[], description="Additional search terms.")
    conditions: list[str] = []
    units: list[Unit] = Field(
        default=[], description="Canonical unit first. Empty if the item takes no number."
    )
    normal_min: Number | None = None
    normal_max: Number | None = None
    text_readings: list[str] = Field(
        default=[], description="Meter displays that are valid in valueText instead of a number."
    )

    @computed_field  # type: ignore[prop-decorator]
    @property
    def unit(self) -> str | None:
        """Symbol of the canonical unit."""
        return self.units[0].symbol if self.units else None


class Condition(ApiModel):
    code: str
    label: str
    aliases: list[str] = Field(default=[], exclude=True)
    daily_item_codes: list[str] = Field(description="Items to check daily, most important first.")


class Catalog(ApiModel):
    conditions: list[Condition]
    items: list[CatalogItem]
