from io import BytesIO
from uuid import uuid4

from PIL import Image


def encode_image(image, image_format="JPEG", **save_options):
    buffer = BytesIO()
    image.save(buffer, image_format, **save_options)
    return buffer.getvalue()


def build_photo(image_format="JPEG", size=(80, 60), **save_options):
    return encode_image(Image.effect_noise(size, 50).convert("RGB"), image_format, **save_options)


def get_list_path(observation):
    return f"observations/{observation['id']}/attachments"


def get_attachment_path(attachment):
    return f"observations/{attachment['observationId']}/attachments/{attachment['id']}"


def list_stored_files(settings):
    return [path for path in settings.upload_directory.rglob("*") if path.is_file()]


async def post_photo(member, observation, content=None, attachment_id=None):
    return await member.post(
        get_list_path(observation),
        data={"id": attachment_id or str(uuid4())},
        files={"file": ("photo.jpg", build_photo() if content is None else content, "image/jpeg")},
    )


async def attach_photo(member, observation, content=None):
    return (await post_photo(member, observation, content)).raise_for_status().json()
