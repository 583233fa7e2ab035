from kithnote.http.body_limit import MAX_JSON_BYTES


async def test_error_is_a_problem_document(client):
    response = await client.get("/me")

    assert response.headers["content-type"] == "application/problem+json"
    assert (response.json()["status"], response.json()["code"]) == (401, "invalid_access_token")


async def test_validation_error_does_not_echo_the_value(owner):
    response = await owner.patch("/me", json={"unitSystem": "private text"})

    assert response.status_code == 422
    assert "private text" not in response.text


async def test_oversized_body_is_rejected(owner):
    response = await owner.patch("/me", json={"displayName": "a" * MAX_JSON_BYTES})

    assert response.json()["status"] == 413


async def test_oversized_body_without_content_length_is_rejected(owner):
    async def generate_chunks():
        for _ in range(3):
            yield b" " * (MAX_JSON_BYTES // 2)

    response = await owner.patch("/me", content=generate_chunks())

    assert response.json()["status"] == 413
