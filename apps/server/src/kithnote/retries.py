from datetime import datetime, timedelta

from kithnote.database import get_current_time

FIRST_RETRY_DELAY_SECONDS = 10
MAX_RETRY_DELAY_SECONDS = 600


def get_next_attempt_time(attempt_count: int) -> datetime:
    """Return when to retry after `attempt_count` failures, with exponential backoff."""
    delay_seconds = FIRST_RETRY_DELAY_SECONDS * 2 ** (attempt_count - 1)
    return get_current_time() + timedelta(seconds=min(delay_seconds, MAX_RETRY_DELAY_SECONDS))
