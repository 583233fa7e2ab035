"""Image files in the upload directory. No part of a path comes from the client."""

from contextlib import suppress
from pathlib import Path
from uuid import UUID

import aiofiles
import aiofiles.os

from kithnote.attachments.images import EncodedImage
from kithnote.attachments.schemas import ImageVariant


async def write_image(upload_directory: Path, image_id: UUID, image: EncodedImage) -> None:
    for variant, content in image.jpeg_by_variant.items():
        path = _build_path(upload_directory, image_id, variant)
        await aiofiles.os.makedirs(path.parent, mode=0o700, exist_ok=True)
        async with aiofiles.open(path, "wb") as file:
            await file.write(content)


async def read_image(upload_directory: Path, image_id: UUID, variant: ImageVariant) -> bytes:
    async with aiofiles.open(_build_path(upload_directory, image_id, variant), "rb") as file:
        return await file.read()


async def delete_image(upload_directory: Path, image_id: UUID) -> None:
    for variant in ImageVariant:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(_build_path(upload_directory, image_id, variant))


def _build_path(upload_directory: Path, image_id: UUID, variant: ImageVariant) -> Path:
    return upload_directory / image_id.hex[:2] / f"{image_id}-{variant}.jpg"
