from enum import StrEnum
from io import BytesIO

from PIL import Image, ImageOps

from mascate.errors import InvalidRequestError

MAX_MEGAPIXELS = 50
INPUT_FORMATS = ("JPEG", "PNG", "WEBP", "GIF", "BMP", "AVIF")


class ImageSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


MAX_EDGE_PIXELS = {ImageSize.FULL: 1280, ImageSize.THUMBNAIL: 320}


class InvalidImageError(InvalidRequestError):
    code = "image_invalid"


class ImageTooLargeError(InvalidImageError):
    code = "image_too_large"

    def __init__(self) -> None:
        super().__init__(
            f"The image exceeds {MAX_MEGAPIXELS} megapixels", {"maxMegapixels": MAX_MEGAPIXELS}
        )


def decode_image(content: bytes) -> Image.Image:
    try:
        image = Image.open(BytesIO(content), formats=INPUT_FORMATS)
        # Only the header has been read at this point.
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise ImageTooLargeError
        mode = "RGBA" if image.has_transparency_data else "RGB"
        return ImageOps.exif_transpose(image).convert(mode)
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidImageError(
            f"The file is not a complete image in one of the formats {', '.join(INPUT_FORMATS)}"
        ) from error


def resize_image(content: bytes, output_format: str) -> dict[ImageSize, bytes]:
    """Encode `content` in every size, upright and without its metadata."""
    image = decode_image(content)
    image.info.clear()
    variants = {}
    for size, max_edge in MAX_EDGE_PIXELS.items():
        image.thumbnail((max_edge, max_edge))
        output = BytesIO()
        image.save(output, output_format)
        variants[size] = output.getvalue()
    return variants
