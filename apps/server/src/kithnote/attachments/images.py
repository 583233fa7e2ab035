"""Re-encoding of uploads. Only pixels are kept, so no location or other metadata survives."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from io import BytesIO

from PIL import ExifTags, Image, ImageOps, UnidentifiedImageError
from PIL.JpegImagePlugin import JpegImageFile

from kithnote.attachments.schemas import ImageVariant
from kithnote.errors import InvalidInputError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 13_000_000
# Only JPEG can be decoded at a reduced scale.
MAX_JPEG_PIXEL_COUNT = 52_000_000
# A photographed page of text stays legible at this size.
FULL_EDGE_LENGTH = 2560
THUMBNAIL_EDGE_LENGTH = 480
JPEG_QUALITY = 85

# A decoded image takes hundreds of megabytes, so one is processed at a time.
_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="images")


@dataclass(frozen=True)
class EncodedImage:
    width: int
    height: int
    jpeg_by_variant: dict[ImageVariant, bytes]


async def reencode_image(content: bytes) -> EncodedImage:
    """Return upright JPEG variants of `content`, whose declared type and name are irrelevant."""
    return await asyncio.get_running_loop().run_in_executor(_EXECUTOR, _build_variants, content)


def _build_variants(content: bytes) -> EncodedImage:
    full_image = _decode_image(content)
    jpeg_by_variant = {
        ImageVariant.FULL: _encode_jpeg(full_image),
        ImageVariant.THUMBNAIL: _encode_jpeg(_downscale_image(full_image, THUMBNAIL_EDGE_LENGTH)),
    }
    return EncodedImage(full_image.width, full_image.height, jpeg_by_variant)


def _decode_image(content: bytes) -> Image.Image:
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            is_jpeg = isinstance(image, JpegImageFile)
            if image.width * image.height > (MAX_JPEG_PIXEL_COUNT if is_jpeg else MAX_PIXEL_COUNT):
                raise Image.DecompressionBombError
            return _copy_pixels_upright(_downscale_image(image, FULL_EDGE_LENGTH))
    except Image.DecompressionBombError:
        raise InvalidInputError(
            "too_many_pixels",
            f"file must have at most {MAX_PIXEL_COUNT} pixels (JPEG: {MAX_JPEG_PIXEL_COUNT}).",
        ) from None
    except UnidentifiedImageError:
        raise InvalidInputError(
            "unsupported_image", "file must be a JPEG, PNG or WebP image."
        ) from None
    except (OSError, SyntaxError, ValueError):
        raise InvalidInputError("corrupt_image", "file is truncated or corrupt.") from None


def _downscale_image(image: Image.Image, max_edge_length: int) -> Image.Image:
    # `Image.thumbnail` rounds the short edge of a very narrow image down to zero.
    scale = min(1, max_edge_length / max(image.size))
    width, height = (max(1, round(edge_length * scale)) for edge_length in image.size)
    # Lets JPEG decode at a reduced scale, which takes less time and memory.
    image.draft(None, (width, height))
    return image.resize((width, height))


def _copy_pixels_upright(image: Image.Image) -> Image.Image:
    """Draw `image` on a new white one, which has neither transparency nor metadata."""
    if image.mode == "I;16":
        # `convert` would clip a 16-bit scan to a blank page.
        image = image.point(lambda level: level / 257)
    foreground = image.convert("RGBA")
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(foreground, mask=foreground)
    # `exif_transpose` fails on any malformed tag, so it receives only the orientation.
    canvas.getexif()[ExifTags.Base.Orientation] = image.getexif().get(ExifTags.Base.Orientation, 1)
    return ImageOps.exif_transpose(canvas)


def _encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()
