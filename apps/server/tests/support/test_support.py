import pytest

from kithnote.support.router import SUPPORT_REQUESTS_PER_USER


async def test_request_is_mailed_to_the_operator(owner, gateways, settings):
    await owner.post("/support", json={"topic": "feedback", "message": "Larger charts, please."})

    [mail] = gateways.mail.mails
    assert mail.recipient == settings.support_email
    assert mail.subject == f"Kithnote feedback from {owner.email}"


async def test_message_is_mailed_verbatim(owner, gateways):
    message = "Ruth's weight shows {{ 7 * 7 }} & <b>71,4</b>\nSubject: José"

    await owner.post("/support", json={"message": message})

    assert gateways.mail.mails[0].body.endswith(f"\n\n{message}")


@pytest.mark.parametrize("message", [" \n", "a" * 5001], ids=["blank", "too long"])
async def test_invalid_message_is_rejected(owner, message):
    response = await owner.post("/support", json={"message": message})

    assert response.status_code == 422


async def test_signed_out_user_cannot_send_a_request(client):
    response = await client.post("/support", json={"message": "Hello"})

    assert response.status_code == 401


async def test_requests_are_rate_limited(owner):
    for _ in range(SUPPORT_REQUESTS_PER_USER.max_request_count):
        await owner.post("/support", json={"message": "Hello"})

    response = await owner.post("/support", json={"message": "Hello"})

    assert response.status_code == 429
