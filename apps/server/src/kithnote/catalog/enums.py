from enum import StrEnum


class Category(StrEnum):
    PHYSICAL = "physical"
    NUTRITION = "nutrition"
    ACTIVITY = "activity"
    MOOD = "mood"
    INCIDENT = "incident"


class ItemKind(StrEnum):
    SYMPTOM = "symptom"
    VITAL = "vital"
    ADL = "adl"
    WELLNESS = "wellness"
    MEAL = "meal"
    EVENT = "event"


class Severity(StrEnum):
    """On a symptom, NONE means "checked, not present"."""

    NONE = "none"
    MILD = "mild"
    MODERATE = "moderate"
    SEVERE = "severe"

    @property
    def rank(self) -> int:
        return list(Severity).index(self)


class AdlLevel(StrEnum):
    INDEPENDENT = "independent"
    SUPERVISION = "supervision"
    LIMITED = "limited"
    EXTENSIVE = "extensive"
    TOTAL = "total"

    @property
    def score(self) -> int:
        """0 for INDEPENDENT through 4 for TOTAL."""
        return list(AdlLevel).index(self)

    @property
    def label(self) -> str:
        labels = ["No help", "Watched or reminded", "A little help", "A lot of help", "Full help"]
        return labels[self.score]


class UnitSystem(StrEnum):
    US = "us"
    METRIC = "metric"


class GlucoseUnit(StrEnum):
    MG_PER_DL = "mg/dL"
    MMOL_PER_L = "mmol/L"
