from fastapi import APIRouter, UploadFile

from mascate.auth.dependencies import CurrentManager
from mascate.companies import service
from mascate.companies.schemas import BrandColors, CompanyRecord
from mascate.dependencies import DatabaseSession

MULTIPART_OVERHEAD_BYTES = 16 * 1024

router = APIRouter(prefix="/company", tags=["company"])


@router.put("/branding")
def set_colors(
    body: BrandColors, manager: CurrentManager, session: DatabaseSession
) -> CompanyRecord:
    service.set_colors(session, manager.company, body)
    return CompanyRecord.model_validate(manager.company)


@router.put("/logo", max_body_size=service.MAX_LOGO_BYTES + MULTIPART_OVERHEAD_BYTES)
def upload_logo(
    file: UploadFile, manager: CurrentManager, session: DatabaseSession
) -> CompanyRecord:
    service.set_logo(session, manager.company, file.file.read())
    return CompanyRecord.model_validate(manager.company)


@router.delete("/logo")
def remove_logo(manager: CurrentManager, session: DatabaseSession) -> CompanyRecord:
    service.remove_logo(session, manager.company)
    return CompanyRecord.model_validate(manager.company)
