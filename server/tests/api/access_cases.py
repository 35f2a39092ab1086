"""Who may call each operation, and a request that succeeds for a user who may."""

from dataclasses import dataclass, field
from uuid import uuid4

from tests.erp.support.dataset import PHOTO
from tests.factories import PASSWORD

PUBLIC_OPERATIONS = {
    "sign_in",
    "refresh_tokens",
    "sign_out",
    "check_invitation",
    "accept_invitation",
    "request_password_reset",
    "check_password_reset",
    "reset_password",
    "get_health",
}
# Authenticated by the company's webhook secret.
SIGNED_OPERATIONS = {"receive_stock_webhook"}


@dataclass(frozen=True)
class AccessCase:
    # "member" is anyone in the company, "owner" the order's seller or a manager.
    access: str
    request: dict = field(default_factory=dict)


DATE_RANGE = {"startDate": "2027-03-01", "endDate": "2027-03-31"}
SELLER_VALUES = {"name": "Carla Dias", "maxDiscountPct": "10", "allowedPriceTableIds": []}

ACCESS_CASES = {
    "change_password": AccessCase(
        "member", {"json": {"currentPassword": PASSWORD, "newPassword": "another passphrase"}}
    ),
    "get_sync_status": AccessCase("member"),
    "pull_changes": AccessCase("member", {"params": {"entity": "customer"}}),
    "push_changes": AccessCase("member", {"json": {"entries": []}}),
    "list_customer_orders": AccessCase("member"),
    "get_image": AccessCase("member"),
    "get_order": AccessCase("owner"),
    "send_mirror_email": AccessCase(
        "owner", {"json": {"to": "buyer@example.com"}, "headers": {"Idempotency-Key": str(uuid4())}}
    ),
    "list_team_orders": AccessCase("manager", {"params": DATE_RANGE}),
    "summarize_team_sales": AccessCase("manager", {"params": DATE_RANGE}),
    "set_colors": AccessCase(
        "manager", {"json": {"primaryColor": "#112233", "secondaryColor": "#445566"}}
    ),
    "upload_logo": AccessCase("manager", {"files": {"file": ("logo.png", PHOTO)}}),
    "remove_logo": AccessCase("manager"),
    "list_sellers": AccessCase("manager"),
    "invite_seller": AccessCase(
        "manager", {"json": SELLER_VALUES | {"email": "carla@example.com"}}
    ),
    "update_seller": AccessCase("manager", {"json": SELLER_VALUES}),
    "remove_seller": AccessCase("manager"),
    "get_erp_status": AccessCase("manager"),
    "start_erp_import": AccessCase("manager"),
}
