from io import BytesIO
from uuid import uuid4

import httpx
import pytest
from PIL import Image

from tests.factories.attachments import (
    attach_photo,
    build_photo,
    get_attachment_path,
    get_list_path,
    post_photo,
)
from tests.factories.observations import edit_observation, save_observation


@pytest.fixture(params=["list", "thumbnail", "full"])
def read_path(request, observation, attachment):
    if request.param == "list":
        return get_list_path(observation)
    return f"{get_attachment_path(attachment)}/{request.param}"


async def test_viewer_lists_photos_in_upload_order(contributor, viewer, observation):
    attachments = [await attach_photo(contributor, observation) for _ in range(3)]

    assert await viewer.list_items(get_list_path(observation)) == attachments


@pytest.mark.parametrize(
    ("variant", "expected_size"), [("thumbnail", (480, 360)), ("full", (800, 600))]
)
async def test_viewer_downloads_a_variant(contributor, viewer, observation, variant, expected_size):
    attachment = await attach_photo(contributor, observation, build_photo(size=(800, 600)))

    response = await viewer.get(f"{get_attachment_path(attachment)}/{variant}")

    assert response.headers["content-type"] == "image/jpeg"
    assert Image.open(BytesIO(response.content)).size == expected_size


async def test_photo_of_a_sensitive_observation_needs_sensitive_access(
    owner, contributor, viewer, observation, read_path
):
    await edit_observation(contributor, observation, sensitive=True)

    assert (await viewer.get(read_path)).status_code == 404
    assert (await owner.get(read_path)).status_code == 200


async def test_photo_of_a_deleted_observation_is_not_found(owner, observation, read_path):
    await owner.delete(f"observations/{observation['id']}")

    assert (await owner.get(read_path)).status_code == 404


async def test_non_member_reads_no_photo(non_member, read_path):
    assert (await non_member.get(read_path)).status_code == 404


async def test_photo_is_not_served_through_another_observation(owner, attachment):
    other_observation = await save_observation(owner, "cough")

    response = await owner.get(f"{get_list_path(other_observation)}/{attachment['id']}/full")

    assert response.json()["code"] == "attachment_not_found"


async def test_viewer_cannot_add_a_photo(viewer, observation):
    assert (await post_photo(viewer, observation)).json()["code"] == "role_forbidden"


async def test_owner_deletes_the_photo_of_another_author(owner, observation, attachment):
    await owner.delete(get_attachment_path(attachment))

    assert await owner.list_items(get_list_path(observation)) == []


async def test_contributor_cannot_delete_the_photo_of_another_author(owner, contributor):
    attachment = await attach_photo(owner, await save_observation(owner, "rash"))

    assert (await contributor.delete(get_attachment_path(attachment))).status_code == 403


async def test_member_removed_during_an_upload_adds_no_photo(owner, contributor, observation):
    upload = httpx.Request("POST", "/", data={"id": str(uuid4())}, files={"file": build_photo()})

    async def stream_after_removal():
        await owner.delete(f"members/{contributor.user_id}")
        yield upload.read()

    response = await contributor.post(
        get_list_path(observation), headers=upload.headers, content=stream_after_removal()
    )

    assert response.json()["code"] == "circle_not_found"
