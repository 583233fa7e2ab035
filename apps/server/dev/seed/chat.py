"""The owner's chat. The replies and drafts come from the real assistant."""

from datetime import time
from uuid import uuid4

import time_machine
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.saves import Timeline
from kithnote.assistant.schemas import ExchangeResponse, ExtractRequest
from kithnote.assistant.service import send_message
from kithnote.circles.access import CircleAccess
from kithnote.database import get_current_time
from kithnote.extraction.rule_based.extractor import RuleBasedExtractor
from kithnote.messages.models import InputMode
from kithnote.observations.schemas import ObservationCreate
from kithnote.use_cases.write_observations.schemas import SaveRequest
from kithnote.use_cases.write_observations.service import save_observations

_SAVED_MESSAGES = [
    (2, time(15, 40), "She napped for 40 minutes and was a little anxious"),
    (1, time(15, 10), "She seemed tired and a bit dizzy"),
]


async def write_chat(session: AsyncSession, access: CircleAccess, timeline: Timeline) -> None:
    for days_ago, local_time, text in _SAVED_MESSAGES:
        with time_machine.travel(timeline.get_instant(days_ago, local_time)):
            await send_and_save_text(session, access, text)
    with time_machine.travel(timeline.get_instant(1, time(15, 15))):
        await _send_text(session, access, "When did she last fall?")


async def _send_text(session: AsyncSession, access: CircleAccess, text: str) -> ExchangeResponse:
    request = ExtractRequest(
        id=uuid4(), text=text, input_mode=InputMode.TEXT, sent_at=get_current_time()
    )
    return await send_message(session, access, RuleBasedExtractor(), request)


async def send_and_save_text(session: AsyncSession, access: CircleAccess, text: str) -> None:
    exchange = await _send_text(session, access, text)
    request = SaveRequest(
        source_message_id=exchange.message.id,
        share_message=True,
        observations=[ObservationCreate.model_validate(draft) for draft in exchange.observations],
    )
    await save_observations(session, access, request)
