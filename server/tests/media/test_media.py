import asyncio
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from mascate.media.images import ImageSize, ImageTooLargeError, InvalidImageError, resize_image
from mascate.media.storage import store_image


def encode_image(size, mode="RGB", image_format="PNG", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def resize_to_full(content):
    return Image.open(BytesIO(resize_image(content, "png")[ImageSize.FULL]))


@pytest.mark.parametrize(
    ("query", "expected"), [("", (1280, 640)), ("?size=thumbnail", (320, 160))]
)
def test_photo_is_served_resized(seller_client, company, query, expected):
    asyncio.run(store_image(company.id, "photo.webp", encode_image((2000, 1000))))

    response = seller_client.get(f"/media/photo.webp{query}")

    assert response.headers["Content-Type"] == "image/webp"
    assert Image.open(BytesIO(response.content)).size == expected


@pytest.mark.parametrize("key", ["missing.webp", "..%2Ffull%2Fphoto.webp", "%2E%2E", "a%00.png"])
def test_unknown_key_is_not_found(seller_client, company, key):
    asyncio.run(store_image(company.id, "photo.webp", encode_image((10, 10))))

    response = seller_client.get(f"/media/{key}")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_transparency_is_kept():
    assert resize_to_full(encode_image((10, 10), "RGBA")).getpixel((0, 0)) == (0, 0, 0, 0)


def test_camera_orientation_is_applied_and_metadata_dropped():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Artist] = "Ana"

    image = resize_to_full(encode_image((20, 10), image_format="JPEG", exif=exif))

    assert (image.size, dict(image.getexif())) == ((10, 20), {})


@pytest.mark.parametrize("content", [b"", b"<svg/>", encode_image((500, 500))[:200]])
def test_invalid_image_is_refused(content):
    with pytest.raises(InvalidImageError):
        resize_to_full(content)


def test_image_above_50_megapixels_is_refused_from_its_header():
    header = encode_image((10_000, 5001), "1")[:100]

    with pytest.raises(ImageTooLargeError):
        resize_to_full(header)
