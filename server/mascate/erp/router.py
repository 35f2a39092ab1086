from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Depends, Response

from mascate.auth.dependencies import CurrentManager
from mascate.dependencies import DatabaseSession
from mascate.erp.schemas import ErpStatus, StockWebhook
from mascate.erp.status import build_erp_status
from mascate.erp.tasks import refresh_stock, request_import
from mascate.erp.webhook import verify_signature
from mascate.worker import enqueue_after_commit

router = APIRouter(tags=["erp"])


@router.get("/company/erp")
def get_erp_status(session: DatabaseSession, manager: CurrentManager) -> ErpStatus:
    return build_erp_status(session, manager.company)


@router.post("/company/erp/import", status_code=HTTPStatus.ACCEPTED)
def start_erp_import(session: DatabaseSession, manager: CurrentManager) -> ErpStatus:
    """Request a full import. `isImporting` stays true until it has finished."""
    request_import(session, manager.company_id)
    return build_erp_status(session, manager.company)


@router.post(
    "/erp/webhooks/{company_id}/stock",
    status_code=HTTPStatus.ACCEPTED,
    response_class=Response,
    dependencies=[Depends(verify_signature)],
)
def receive_stock_webhook(session: DatabaseSession, company_id: UUID, body: StockWebhook) -> None:
    """Have the stock of `itemCodes`, or of every item, read from the ERP again."""
    enqueue_after_commit(session, refresh_stock, str(company_id), *body.item_codes or [])
