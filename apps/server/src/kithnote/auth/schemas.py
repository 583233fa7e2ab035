from pydantic import Field

from kithnote.schemas import ApiModel
from kithnote.users.schemas import Email, UserResponse


class VerificationCodeRequest(ApiModel):
    email: Email


class SignInRequest(ApiModel):
    email: Email
    password: str = Field(min_length=1, max_length=256)
    verification_code: str | None = Field(
        default=None,
        max_length=20,
        description="A mailed code. It creates the account or replaces its password.",
    )


class RefreshRequest(ApiModel):
    refresh_token: str = Field(max_length=200)


class SessionResponse(ApiModel):
    access_token: str
    refresh_token: str
    user: UserResponse
