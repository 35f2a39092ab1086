"""A company's look, as the e-mails and link pages draw it."""

import asyncio
from dataclasses import dataclass

import structlog
from PIL import ImageColor

from mascate.companies.models import Company
from mascate.errors import NotFoundError
from mascate.media.images import ImageSize
from mascate.media.storage import read_image

logger = structlog.get_logger()

# At this relative luminance, black and white text have the same WCAG contrast (4.58:1).
EQUAL_CONTRAST_LUMINANCE = 0.179


@dataclass(frozen=True)
class Brand:
    name: str
    color: str
    logo_png: bytes | None

    @property
    def text_color(self) -> str:
        """The colour of text drawn on `color`."""
        is_light = calculate_luminance(self.color) > EQUAL_CONTRAST_LUMINANCE
        return "#000000" if is_light else "#FFFFFF"


DEFAULT_BRAND = Brand(name="Mascate", color="#006FE8", logo_png=None)


def load_brand(company: Company) -> Brand:
    return Brand(name=company.name, color=company.primary_color, logo_png=read_logo(company))


def read_logo(company: Company) -> bytes | None:
    if company.logo_key is None:
        return None
    try:
        return asyncio.run(read_image(company.id, company.logo_key, ImageSize.THUMBNAIL))
    except NotFoundError:
        logger.warning("logo_file_missing", company_id=str(company.id), key=company.logo_key)
        return None


def calculate_luminance(hex_color: str) -> float:
    red, green, blue = (linearize_channel(value) for value in ImageColor.getrgb(hex_color))
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue


def linearize_channel(value: int) -> float:
    ratio = value / 255
    return ratio / 12.92 if ratio <= 0.04045 else float(((ratio + 0.055) / 1.055) ** 2.4)
