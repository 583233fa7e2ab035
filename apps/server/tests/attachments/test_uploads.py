import asyncio
from uuid import uuid4

import httpx
import pytest
from PIL import Image

from kithnote.attachments.service import MAX_ATTACHMENT_COUNT
from kithnote.http.body_limit import MAX_UPLOAD_BYTES
from tests.factories.attachments import (
    build_photo,
    encode_image,
    get_attachment_path,
    get_list_path,
    list_stored_files,
    post_photo,
)
from tests.factories.observations import save_observation

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=test-boundary"}


def build_multipart_body():
    form = {"data": {"id": str(uuid4())}, "files": {"file": build_photo()}}
    return httpx.Request("POST", "/", headers=MULTIPART_HEADERS, **form).read()


async def post_body(member, observation, content):
    return await member.post(get_list_path(observation), content=content, headers=MULTIPART_HEADERS)


async def test_file_of_the_maximum_size_is_accepted(contributor, observation):
    content = build_photo().ljust(MAX_UPLOAD_BYTES, b"\0")

    assert (await post_photo(contributor, observation, content)).status_code == 201


@pytest.mark.parametrize("excess_bytes", [1, 1_000_000])
async def test_oversized_file_is_rejected(contributor, observation, settings, excess_bytes):
    content = build_photo().ljust(MAX_UPLOAD_BYTES + excess_bytes, b"\0")

    response = await post_photo(contributor, observation, content)

    assert response.json()["status"] == 413
    assert list_stored_files(settings) == []


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", "unsupported_image", id="empty"),
        pytest.param(b"%PDF-1.7 Discharge letter", "unsupported_image", id="pdf"),
        pytest.param(build_photo("TIFF"), "unsupported_image", id="tiff"),
        pytest.param(build_photo("JPEG")[:-500], "corrupt_image", id="truncated_jpeg"),
        pytest.param(build_photo("PNG")[:-500], "corrupt_image", id="truncated_png"),
        pytest.param(build_photo("WEBP")[:-500], "corrupt_image", id="truncated_webp"),
    ],
)
async def test_unusable_file_is_rejected(
    contributor, observation, settings, content, expected_code
):
    response = await post_photo(contributor, observation, content)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)
    assert list_stored_files(settings) == []


@pytest.mark.parametrize(("image_format", "width"), [("PNG", 3250), ("JPEG", 13_000)])
async def test_maximum_pixel_count_is_accepted(contributor, observation, image_format, width):
    content = encode_image(Image.new("L", (width, 4000)), image_format)

    assert (await post_photo(contributor, observation, content)).is_success


@pytest.mark.parametrize(("image_format", "width"), [("PNG", 3251), ("JPEG", 13_001)])
async def test_too_many_pixels_are_rejected(contributor, observation, image_format, width):
    content = encode_image(Image.new("L", (width, 4000)), image_format)

    assert (await post_photo(contributor, observation, content)).json()["code"] == "too_many_pixels"


async def test_png_declared_as_jpeg_is_accepted(contributor, observation):
    assert (await post_photo(contributor, observation, build_photo("PNG"))).status_code == 201


async def test_truncated_request_names_the_missing_file(contributor, observation):
    response = await post_body(contributor, observation, build_multipart_body()[:-500])

    assert [error["field"] for error in response.json()["errors"]] == ["file"]


async def test_body_is_not_read_before_authorization(owner, observation):
    chunks = [build_multipart_body()]

    async def generate_body():
        yield chunks.pop()

    response = await post_body(owner, observation, generate_body())

    assert (response.json()["code"], len(chunks)) == ("not_author", 1)


async def test_observation_deleted_during_the_upload_gets_no_photo(
    contributor, observation, settings
):
    async def generate_body():
        await contributor.delete(f"observations/{observation['id']}")
        yield build_multipart_body()

    response = await post_body(contributor, observation, generate_body())

    assert response.status_code == 404
    assert list_stored_files(settings) == []


async def test_replayed_upload_stores_nothing_new(contributor, observation, attachment, settings):
    stored_files = list_stored_files(settings)

    response = await post_photo(contributor, observation, attachment_id=attachment["id"])

    assert response.json() == attachment
    assert list_stored_files(settings) == stored_files


async def test_replayed_upload_revives_no_deleted_photo(contributor, observation, attachment):
    await contributor.delete(get_attachment_path(attachment))

    await post_photo(contributor, observation, attachment_id=attachment["id"])

    assert await contributor.list_items(get_list_path(observation)) == []


async def test_id_from_another_observation_is_a_conflict(owner, attachment):
    other_observation = await save_observation(owner, "rash")

    response = await post_photo(owner, other_observation, attachment_id=attachment["id"])

    assert response.json()["code"] == "id_in_use"


async def test_concurrent_uploads_stop_at_the_limit(contributor, observation):
    uploads = [post_photo(contributor, observation) for _ in range(MAX_ATTACHMENT_COUNT + 1)]

    status_codes = [response.status_code for response in await asyncio.gather(*uploads)]

    assert sorted(status_codes) == [201] * MAX_ATTACHMENT_COUNT + [409]
