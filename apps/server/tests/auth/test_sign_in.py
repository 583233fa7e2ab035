import re
from datetime import UTC, datetime, timedelta

import pytest

from kithnote.auth import service
from kithnote.auth.passwords import verify_password

EMAIL = "anna@example.com"
PASSWORD = "blue kettle on the stove"
NEW_PASSWORD = "green teapot on the shelf"


@pytest.fixture
def request_code(client, gateways):
    async def request_code(email=EMAIL):
        await client.post("/auth/verification-codes", json={"email": email})
        return re.search(r"\d{6}", gateways.mail.mails[-1].body).group()

    return request_code


@pytest.fixture
def sign_in(client):
    async def sign_in(**overrides):
        body = {"email": EMAIL, "password": PASSWORD, **overrides}
        return await client.post("/auth/session", json=body)

    return sign_in


@pytest.fixture
async def account(request_code, sign_in):
    return (await sign_in(verificationCode=await request_code())).json()


async def test_mailed_code_creates_account_without_display_name(account):
    assert (account["user"]["email"], account["user"]["displayName"]) == (EMAIL, "")


@pytest.mark.parametrize("email", [EMAIL, "Anna@Example.com", " anna@example.com "])
async def test_password_signs_in_however_the_email_is_typed(account, sign_in, email):
    response = await sign_in(email=email)

    assert response.json()["user"]["id"] == account["user"]["id"]


async def test_wrong_password_and_unknown_email_get_the_same_response(account, sign_in):
    wrong_password = await sign_in(password=NEW_PASSWORD)
    unknown_email = await sign_in(email="nobody@example.com")

    assert wrong_password.status_code == 401
    assert wrong_password.json() == unknown_email.json()


async def test_code_may_contain_a_space(request_code, sign_in):
    code = await request_code()

    response = await sign_in(verificationCode=f"{code[:3]} {code[3:]}")

    assert response.status_code == 200


async def test_code_works_once(request_code, sign_in):
    code = await request_code()
    await sign_in(verificationCode=code)

    response = await sign_in(verificationCode=code)

    assert response.json()["code"] == "invalid_verification_code"


async def test_code_expires_after_ten_minutes(request_code, sign_in, time_machine):
    code = await request_code()
    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=11))

    response = await sign_in(verificationCode=code)

    assert response.json()["code"] == "invalid_verification_code"


async def test_code_of_another_address_is_rejected(request_code, sign_in):
    response = await sign_in(verificationCode=await request_code("other@example.com"))

    assert response.json()["code"] == "invalid_verification_code"


async def test_short_password_is_rejected(request_code, sign_in):
    response = await sign_in(password="short", verificationCode=await request_code())

    assert response.json()["code"] == "password_too_short"


async def test_password_reset_invalidates_old_password(account, request_code, sign_in):
    await sign_in(password=NEW_PASSWORD, verificationCode=await request_code())

    assert (await sign_in(password=PASSWORD)).status_code == 401


async def test_password_reset_revokes_other_sessions(account, request_code, sign_in, client):
    await sign_in(password=NEW_PASSWORD, verificationCode=await request_code())

    headers = {"Authorization": f"Bearer {account['accessToken']}"}
    assert (await client.get("/me", headers=headers)).status_code == 401


async def test_eleventh_code_attempt_is_rate_limited(request_code, sign_in):
    code = await request_code()
    for _ in range(10):
        await sign_in(verificationCode="wrong")

    response = await sign_in(verificationCode=code)

    assert response.status_code == 429


@pytest.mark.parametrize("password", ["password1", "12345678", "Kithnote1"])
async def test_common_password_is_refused(request_code, sign_in, password):
    response = await sign_in(password=password, verificationCode=await request_code())

    assert response.json()["code"] == "password_too_common"


async def test_password_reset_is_reported_to_the_account(account, request_code, sign_in, gateways):
    await sign_in(password=NEW_PASSWORD, verificationCode=await request_code())

    mail = gateways.mail.mails[-1]
    assert (mail.recipient, mail.subject) == (EMAIL, "Your Kithnote password was changed")


async def test_new_account_gets_only_its_code(account, gateways):
    assert [mail.subject for mail in gateways.mail.mails] == ["Your Kithnote code"]


async def test_address_that_mail_software_would_decode_is_rejected(sign_in):
    response = await sign_in(email="=?utf-8?q?anna?=@example.com")

    assert response.json()["code"] == "invalid_request"


async def test_no_connection_is_held_while_hashing(sign_in, session_factory, monkeypatch):
    connection_counts = []

    async def record_connection_count(*_arguments):
        connection_counts.append(session_factory.kw["bind"].pool.checkedout())

    monkeypatch.setattr(service, "verify_password", record_connection_count)

    await sign_in()

    assert connection_counts == [0]


async def test_reset_during_a_sign_in_rejects_the_old_password(
    account, request_code, sign_in, monkeypatch
):
    async def reset_and_verify(*arguments):
        await sign_in(password=NEW_PASSWORD, verificationCode=await request_code())
        return await verify_password(*arguments)

    monkeypatch.setattr(service, "verify_password", reset_and_verify)

    assert (await sign_in(password=PASSWORD)).status_code == 401
