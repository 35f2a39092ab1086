from fastapi import APIRouter, Response

from mascate.auth.dependencies import CurrentUser
from mascate.media.images import ImageSize
from mascate.media.storage import get_image_format, read_image

router = APIRouter(tags=["media"])


@router.get(
    "/media/{key}",
    response_class=Response,
    responses={200: {"content": {"image/png": {}, "image/webp": {}}}},
)
async def get_image(key: str, user: CurrentUser, size: ImageSize = ImageSize.FULL) -> Response:
    return Response(
        await read_image(user.company_id, key, size),
        media_type=f"image/{get_image_format(key)}",
        headers={"Cache-Control": "private, max-age=31536000, immutable", "Vary": "Authorization"},
    )
