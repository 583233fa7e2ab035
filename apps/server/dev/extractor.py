"""An extractor whose failures the app's tests can trigger."""

from kithnote.extraction.types import (
    ExtractedObservation,
    ExtractionError,
    ExtractionInput,
    Extractor,
)


class FaultInjectingExtractor:
    def __init__(self, extractor: Extractor) -> None:
        self.reads_context_summary = extractor.reads_context_summary
        self._extractor = extractor
        self._failing_texts: set[str] = set()

    def inject_failure(self, text: str) -> None:
        """Make the next extraction of `text` fail."""
        self._failing_texts.add(text)

    async def extract_observations(
        self, extraction_input: ExtractionInput
    ) -> list[ExtractedObservation]:
        if extraction_input.text in self._failing_texts:
            self._failing_texts.remove(extraction_input.text)
            raise ExtractionError("The failure was injected.")
        return await self._extractor.extract_observations(extraction_input)
