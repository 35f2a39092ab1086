"""The content of the order mirror e-mail."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session
from stdnum.br import cnpj, cpf

from mascate.customers.models import Customer
from mascate.mail.localization import Localizer
from mascate.mail.models import OutgoingEmail
from mascate.mail.rendering import EmailContent, build_address
from mascate.orders.models import Order, OrderLine
from mascate.orders.queries import select_company_orders
from mascate.users.models import User

CROCKFORD_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"


def format_local_number(order_id: UUID) -> str:
    """The number that the phone shows: the UUID's first 30 bits as six base32 characters."""
    digits = (order_id.int >> (128 - bit_count) & 0b11111 for bit_count in range(5, 31, 5))
    return "L-" + "".join(CROCKFORD_ALPHABET[digit] for digit in digits)


def format_tax_id(tax_id: str) -> str:
    for standard in (cnpj, cpf):
        if standard.is_valid(tax_id):
            return str(standard.format(tax_id))
    return tax_id


def build_order_mirror_content(
    session: Session, email: OutgoingEmail, sender: User, localizer: Localizer
) -> EmailContent:
    company = sender.company
    order = session.scalars(
        select_company_orders(company.id).where(Order.id == email.order_id)
    ).one()
    tax_id = session.scalar(
        select(Customer.tax_id).where(
            Customer.company_id == company.id, Customer.id == order.customer_id
        )
    )
    number = f"#{order.erp_number}" if order.erp_number else format_local_number(order.id)
    reply_user = order.seller if order.seller.active else sender

    def format_money(cents: int) -> str:
        return localizer.format_money(cents, company.currency)

    def describe_line(line: OrderLine) -> str:
        quantity = f"{localizer.format_decimal(line.quantity)} {line.unit}"
        parts = [
            line.item_code,
            f"{quantity} \N{MULTIPLICATION SIGN} {format_money(line.unit_price)}",
        ]
        if line.discount_pct:
            pct = localizer.format_decimal(line.discount_pct)
            parts.append(localizer.translate("order_mirror.line_discount", pct=pct))
        return " · ".join(parts)

    return EmailContent(
        subject=localizer.translate("order_mirror.subject", number=number, company=company.name),
        template_name="order_mirror",
        context={
            "order": order,
            "number": number,
            "date": localizer.format_date(
                order.submitted_at or order.created_at, company.time_zone
            ),
            "customer_tax_id": format_tax_id(tax_id or ""),
            "has_other_erp_total": order.erp_total not in (None, order.total),
            "reply_name": reply_user.name,
            "format_money": format_money,
            "describe_line": describe_line,
        },
        reply_to=build_address(reply_user.name, reply_user.email),
    )
