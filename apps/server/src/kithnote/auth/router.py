from datetime import timedelta
from http import HTTPStatus

from fastapi import APIRouter

from kithnote.auth import service, sessions
from kithnote.auth.dependencies import CurrentClaims, CurrentUser
from kithnote.auth.schemas import (
    RefreshRequest,
    SessionResponse,
    SignInRequest,
    VerificationCodeRequest,
)
from kithnote.auth.verification_codes import issue_verification_code
from kithnote.http.dependencies import AppSettings, DatabaseSession
from kithnote.mail.dependencies import MailScheduler
from kithnote.rate_limits.dependencies import AppRateLimiter, ClientAddress
from kithnote.rate_limits.service import RateLimit
from kithnote.users.schemas import UserResponse, UserUpdate
from kithnote.users.service import update_user

SIGN_INS_PER_EMAIL = RateLimit("sign_ins_per_email", 10, timedelta(minutes=15))
SIGN_INS_PER_ADDRESS = RateLimit("sign_ins_per_address", 100, timedelta(minutes=15))
CODE_ATTEMPTS_PER_EMAIL = RateLimit("code_attempts_per_email", 10, timedelta(hours=12))
CODES_PER_EMAIL = RateLimit("codes_per_email", 5, timedelta(hours=1))
CODES_PER_ADDRESS = RateLimit("codes_per_address", 30, timedelta(hours=1))

router = APIRouter(tags=["auth"])


@router.post("/auth/verification-codes", status_code=HTTPStatus.NO_CONTENT)
async def request_verification_code(
    body: VerificationCodeRequest,
    session: DatabaseSession,
    settings: AppSettings,
    rate_limiter: AppRateLimiter,
    client_address: ClientAddress,
    schedule_mail: MailScheduler,
) -> None:
    await rate_limiter.enforce_limit(CODES_PER_ADDRESS, client_address)
    await rate_limiter.enforce_limit(CODES_PER_EMAIL, body.email)
    schedule_mail(await issue_verification_code(session, body.email, settings.secret_key))


@router.post("/auth/session")
async def sign_in(
    body: SignInRequest,
    session: DatabaseSession,
    settings: AppSettings,
    rate_limiter: AppRateLimiter,
    client_address: ClientAddress,
    schedule_mail: MailScheduler,
) -> SessionResponse:
    await rate_limiter.enforce_limit(SIGN_INS_PER_ADDRESS, client_address)
    # Separate counters let a user who exhausted the password attempts reset the password.
    email_limit = SIGN_INS_PER_EMAIL if body.verification_code is None else CODE_ATTEMPTS_PER_EMAIL
    await rate_limiter.enforce_limit(email_limit, body.email)
    response, mail_id = await service.sign_in(session, body, settings.secret_key)
    if mail_id:
        schedule_mail(mail_id)
    return response


@router.post("/auth/refresh")
async def refresh_session(
    body: RefreshRequest, session: DatabaseSession, settings: AppSettings
) -> SessionResponse:
    return await sessions.refresh_auth_session(session, body.refresh_token, settings.secret_key)


@router.delete("/auth/session", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(claims: CurrentClaims, session: DatabaseSession) -> None:
    await sessions.revoke_auth_session(session, claims)


@router.get("/me")
async def get_profile(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)


@router.patch("/me")
async def update_profile(body: UserUpdate, user: CurrentUser) -> UserResponse:
    update_user(user, body)
    return UserResponse.model_validate(user)
