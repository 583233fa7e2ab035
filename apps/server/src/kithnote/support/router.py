from datetime import timedelta
from http import HTTPStatus

from fastapi import APIRouter

from kithnote.auth.dependencies import CurrentUser
from kithnote.http.dependencies import AppSettings, DatabaseSession
from kithnote.mail.dependencies import MailScheduler
from kithnote.mail.service import queue_mail
from kithnote.rate_limits.dependencies import AppRateLimiter
from kithnote.rate_limits.service import RateLimit
from kithnote.support.schemas import SupportRequest

SUPPORT_REQUESTS_PER_USER = RateLimit("support_requests_per_user", 5, timedelta(hours=1))

router = APIRouter(tags=["support"])


@router.post("/support", status_code=HTTPStatus.NO_CONTENT)
async def send_support_request(
    body: SupportRequest,
    user: CurrentUser,
    session: DatabaseSession,
    settings: AppSettings,
    rate_limiter: AppRateLimiter,
    schedule_mail: MailScheduler,
) -> None:
    await rate_limiter.enforce_limit(SUPPORT_REQUESTS_PER_USER, user.id)
    mail_id = queue_mail(
        session,
        recipient=settings.support_email,
        subject=f"Kithnote {body.topic} from {user.email}",
        template_path="support/templates/support_request.txt",
        context={"user": user, "request": body},
    )
    schedule_mail(mail_id)
