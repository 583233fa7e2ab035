from io import BytesIO

import pytest
from PIL import ExifTags, Image

from kithnote.attachments.images import reencode_image
from kithnote.attachments.schemas import ImageVariant
from tests.factories.attachments import build_photo, encode_image


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@pytest.mark.parametrize("variant", ImageVariant)
async def test_no_metadata_survives(image_format, variant):
    address = b"12 Elm Street"
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSAreaInformation: address}
    photo = build_photo(image_format, exif=exif, xmp=address, comment=address, icc_profile=address)

    content = (await reencode_image(photo + address)).jpeg_by_variant[variant]

    assert address not in content
    assert [marker for marker, _ in Image.open(BytesIO(content)).applist] == ["APP0"]


@pytest.mark.parametrize(
    ("size", "expected_size"), [((80, 60), (60, 80)), ((5120, 200), (100, 2560))]
)
async def test_orientation_is_applied(size, expected_size):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = await reencode_image(build_photo(size=size, exif=exif))

    assert (image.width, image.height) == expected_size


async def test_malformed_exif_tag_does_not_prevent_rotation():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Camera"
    make_tag, resolution_tag = ExifTags.Base.Make.to_bytes(2), ExifTags.Base.XResolution.to_bytes(2)
    malformed_exif = exif.tobytes().replace(make_tag, resolution_tag)

    image = await reencode_image(build_photo(size=(80, 60), exif=malformed_exif, dpi=(72, 72)))

    assert (image.width, image.height) == (60, 80)


async def test_very_narrow_image_keeps_one_row_of_pixels():
    image = await reencode_image(build_photo(size=(9000, 1)))

    assert (image.width, image.height) == (2560, 1)


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected_gray_level"),
    [
        ("RGBA", (0, 0, 0, 0), "PNG", 255),
        ("P", (128, 128, 128), "PNG", 128),
        ("I;16", 128 * 257, "PNG", 128),
        ("CMYK", (0, 0, 0, 127), "JPEG", 128),
    ],
)
async def test_color_mode_is_converted_faithfully(mode, color, image_format, expected_gray_level):
    photo = encode_image(Image.new(mode, (3000, 100), color), image_format)

    content = (await reencode_image(photo)).jpeg_by_variant[ImageVariant.FULL]

    assert Image.open(BytesIO(content)).getpixel((0, 0)) == (expected_gray_level,) * 3
