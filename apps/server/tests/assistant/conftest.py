import asyncio
from dataclasses import replace
from datetime import UTC, datetime

import pytest

from kithnote.extraction.types import ExtractionError
from tests.factories.messages import build_message, post_message
from tests.factories.sockets import TIMEOUT_SECONDS


class ExtractorSpy:
    """Records the inputs of a real extractor, and can make it fail or block."""

    reads_context_summary = True

    def __init__(self, extractor):
        self.inputs = []
        self.error = None
        self._extractor = extractor
        self._blocked_calls = asyncio.Semaphore(0)
        self._unblocked = asyncio.Event()
        self._unblocked.set()

    async def extract_observations(self, extraction_input):
        self.inputs.append(extraction_input)
        if not self._unblocked.is_set():
            self._blocked_calls.release()
            await self._unblocked.wait()
        if self.error:
            raise self.error
        return await self._extractor.extract_observations(extraction_input)

    async def start_blocked(self, coroutine):
        """Return a task that has run `coroutine` up to its extraction."""
        self._unblocked.clear()
        task = asyncio.create_task(coroutine)
        await asyncio.wait_for(self._blocked_calls.acquire(), TIMEOUT_SECONDS)
        return task

    async def finish_blocked(self, *tasks):
        self._unblocked.set()
        return await asyncio.gather(*tasks)


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    """Wednesday at 3 PM in the circle's time zone."""
    time_machine.move_to(datetime(2026, 3, 18, 19, 0, tzinfo=UTC), tick=True)


@pytest.fixture
def gateways(gateways):
    return replace(gateways, extractor=ExtractorSpy(gateways.extractor))


@pytest.fixture
def extractor(gateways):
    return gateways.extractor


@pytest.fixture
async def failed_message(owner, extractor):
    """The request body of a message whose first extraction failed. The next one succeeds."""
    message = build_message()
    extractor.error = ExtractionError("The model server returned status 500.")
    await post_message(owner, message)
    extractor.error = None
    return message
