"""Images are immutable files at `<media directory>/<company id>/<size>/<key>`."""

import asyncio
import re
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os

from mascate.errors import NotFoundError
from mascate.media.images import ImageSize, resize_image
from mascate.settings import get_settings

KEY_PATTERN = re.compile(r"[0-9A-Za-z_-]{1,128}\.(png|webp)")


def get_media_path(company_id: UUID, key: str, size: ImageSize) -> Path:
    if not KEY_PATTERN.fullmatch(key):
        raise NotFoundError(f"The media key must match {KEY_PATTERN.pattern}")
    return get_settings().media_directory / str(company_id) / size / key


def get_image_format(key: str) -> str:
    return key.rpartition(".")[2]


def has_image(company_id: UUID, key: str) -> bool:
    return all(get_media_path(company_id, key, size).exists() for size in ImageSize)


async def write_file_atomically(path: Path, content: bytes) -> None:
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    temporary_path = path.with_name(f"{uuid4()}.tmp")
    async with aiofiles.open(temporary_path, "wb") as file:
        await file.write(content)
    await aiofiles.os.replace(temporary_path, path)


async def store_image(company_id: UUID, key: str, content: bytes) -> None:
    """Store `content` in every size, in the format of the extension of `key`."""
    variants = await asyncio.to_thread(resize_image, content, get_image_format(key))
    for size, variant in variants.items():
        await write_file_atomically(get_media_path(company_id, key, size), variant)


async def read_image(company_id: UUID, key: str, size: ImageSize) -> bytes:
    try:
        async with aiofiles.open(get_media_path(company_id, key, size), "rb") as file:
            return await file.read()
    except FileNotFoundError as error:
        raise NotFoundError(f"The company has no image {key}") from error
