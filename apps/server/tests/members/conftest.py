import asyncio

import pytest
from sqlalchemy import select, text

from kithnote.circles.models import Circle

BLOCKED_QUERY_COUNT = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_for_blocked_queries(session_factory, expected_count):
    async with asyncio.timeout(20), session_factory() as session:
        while await session.scalar(BLOCKED_QUERY_COUNT) < expected_count:
            # pg_stat_activity does not change within a transaction.
            await session.rollback()


@pytest.fixture
def run_concurrently(session_factory):
    """Let all requests wait for the circle's lock, then run them in order and return statuses."""

    async def run_requests(*requests):
        tasks = []
        async with session_factory.begin() as session:
            await session.execute(select(Circle.id).with_for_update(key_share=True))
            for request in requests:
                tasks.append(asyncio.create_task(request))
                await wait_for_blocked_queries(session_factory, len(tasks))
        return [response.status_code for response in await asyncio.gather(*tasks)]

    return run_requests
