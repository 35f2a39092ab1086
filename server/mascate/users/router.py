from uuid import UUID

from fastapi import APIRouter, Request

from mascate.auth.dependencies import CurrentManager
from mascate.auth.rate_limits import limit_attempts
from mascate.dependencies import DatabaseSession
from mascate.users import service
from mascate.users.schemas import SellerInvitation, SellerList, SellerRecord, SellerUpdate
from mascate.users.seller_records import list_seller_records, load_seller_record

router = APIRouter(prefix="/sellers", tags=["sellers"])


@router.get("")
def list_sellers(manager: CurrentManager, session: DatabaseSession) -> SellerList:
    return SellerList(sellers=list_seller_records(session, manager.company_id))


@router.post("", status_code=201)
def invite_seller(
    body: SellerInvitation, request: Request, manager: CurrentManager, session: DatabaseSession
) -> SellerRecord:
    """For an invited or removed seller's address, sends a new link and revokes the earlier one."""
    limit_attempts(request, "invite", f"{manager.company_id}:{body.email}")
    return load_seller_record(session, service.invite_seller(session, manager, body))


@router.put("/{seller_id}")
def update_seller(
    seller_id: UUID, body: SellerUpdate, manager: CurrentManager, session: DatabaseSession
) -> SellerRecord:
    seller = service.lock_seller(session, manager, seller_id)
    service.update_seller(session, manager, seller, body)
    return load_seller_record(session, seller)


@router.delete("/{seller_id}", status_code=204)
def remove_seller(seller_id: UUID, manager: CurrentManager, session: DatabaseSession) -> None:
    """Ends the seller's access at once, or revokes the invitation."""
    service.remove_user(session, service.lock_seller(session, manager, seller_id))
