from datetime import UTC, datetime, timedelta


async def post_refresh(client, refresh_token):
    return await client.post("/auth/refresh", json={"refreshToken": refresh_token})


async def rotate_token(client, refresh_token):
    return (await post_refresh(client, refresh_token)).json()["refreshToken"]


async def test_access_token_expires_after_fifteen_minutes(client, owner, time_machine):
    headers = {"Authorization": f"Bearer {owner.access_token}"}
    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=16))

    assert (await client.get("/me", headers=headers)).status_code == 401


async def test_refresh_rotates_the_token(client, owner):
    assert await rotate_token(client, owner.refresh_token) != owner.refresh_token


async def test_refresh_retried_after_lost_response_returns_the_same_token(client, owner):
    lost_token = await rotate_token(client, owner.refresh_token)

    assert await rotate_token(client, owner.refresh_token) == lost_token


async def test_refresh_token_is_rejected_once_its_successor_was_used(client, owner):
    await rotate_token(client, await rotate_token(client, owner.refresh_token))

    assert (await post_refresh(client, owner.refresh_token)).status_code == 401


async def test_refresh_token_expires_after_ninety_days(client, owner, time_machine):
    time_machine.move_to(datetime.now(UTC) + timedelta(days=91))

    assert (await post_refresh(client, owner.refresh_token)).status_code == 401


async def test_refresh_extends_the_session(client, owner, time_machine):
    time_machine.move_to(datetime.now(UTC) + timedelta(days=80))
    refresh_token = await rotate_token(client, owner.refresh_token)
    time_machine.shift(timedelta(days=80))

    assert (await post_refresh(client, refresh_token)).status_code == 200


async def test_sign_out_revokes_the_access_token(owner):
    await owner.delete("/auth/session")

    assert (await owner.get("/me")).status_code == 401


async def test_sign_out_revokes_the_refresh_token(client, owner):
    await owner.delete("/auth/session")

    assert (await post_refresh(client, owner.refresh_token)).status_code == 401
