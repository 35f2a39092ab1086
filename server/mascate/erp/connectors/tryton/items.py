"""Items, photos and stock."""

import json
from collections import defaultdict
from collections.abc import Iterator, Sequence
from decimal import Decimal
from typing import Any

from mascate.erp.connector import FeedPage
from mascate.erp.connectors.tryton.rpc import Domain, Row, TrytonRpc

ADJUSTMENT_PRODUCT_CODE = "MASCATE-ADJUSTMENT"
SCRIPT_ATTRIBUTE = "sales_script"
PHOTO_EXTENSIONS = (".jpg", ".jpeg", ".png", ".webp")
ITEM_DOMAIN = [
    ["salable", "=", True],
    ["OR", ["code", "=", None], ["code", "!=", ADJUSTMENT_PRODUCT_CODE]],
]
ITEM_FIELDS = ["code", "name", "template", "default_uom.symbol", "categories.name", "attributes"]


def read_items(rpc: TrytonRpc) -> Iterator[FeedPage]:
    attributes = rpc.search_rows("product.attribute", [], ["name", "string", "selection_json"])
    photo_ids = _read_photo_ids(rpc)
    for products in rpc.search_pages("product.product", ITEM_DOMAIN, ITEM_FIELDS):
        yield FeedPage([_build_item(product, attributes, photo_ids) for product in products])


def read_photo(rpc: TrytonRpc, photo_id: str) -> bytes | None:
    attachment_id = int(photo_id.partition("@")[0])
    attachments = rpc.search_rows("ir.attachment", [["id", "=", attachment_id]], ["data"])
    return attachments[0]["data"] if attachments else None


def read_stock(rpc: TrytonRpc, domain: Domain = ()) -> Iterator[FeedPage]:
    warehouses = rpc.search_rows(
        "stock.location", [["type", "=", "warehouse"]], ["storage_location"]
    )
    pages = rpc.search_pages(
        "product.product",
        [ITEM_DOMAIN, domain],
        ["code", "quantity"],
        locations=[warehouse["storage_location"] for warehouse in warehouses],
        stock_date_end=rpc.call("ir.date", "today"),
        with_childs=True,
    )
    for products in pages:
        yield FeedPage(
            [
                {"itemCode": product["code"], "quantity": f"{product['quantity'] or 0:.3f}"}
                for product in products
            ]
        )


def _read_photo_ids(rpc: TrytonRpc) -> dict[str, list[str]]:
    """Return the ids of the image attachments by resource, in file name order."""
    attachments = rpc.search_rows(
        "ir.attachment",
        [
            ["type", "=", "data"],
            [
                "OR",
                ["resource", "like", "product.product,%"],
                ["resource", "like", "product.template,%"],
            ],
        ],
        ["name", "resource", "_timestamp"],
    )
    photo_ids = defaultdict(list)
    for attachment in sorted(attachments, key=lambda row: row["name"]):
        if attachment["name"].lower().endswith(PHOTO_EXTENSIONS):
            # The timestamp gives a replaced picture a new id.
            photo_id = f"{attachment['id']}@{attachment['_timestamp']}"
            photo_ids[attachment["resource"]].append(photo_id)
    return photo_ids


def _build_item(product: Row, attributes: Sequence[Row], photo_ids: dict[str, list[str]]) -> Row:
    values = product["attributes"] or {}
    categories = product["categories."]
    return {
        "code": product["code"],
        "name": product["name"],
        "category": categories[0]["name"] if categories else None,
        "unit": product["default_uom."]["symbol"],
        "specs": {
            attribute["string"]: _format_attribute(attribute, values[attribute["name"]])
            for attribute in attributes
            if attribute["name"] != SCRIPT_ATTRIBUTE and values.get(attribute["name"]) is not None
        },
        "script": values.get(SCRIPT_ATTRIBUTE),
        "photoIds": photo_ids[f"product.product,{product['id']}"]
        + photo_ids[f"product.template,{product['template']}"],
    }


def _format_attribute(attribute: Row, value: Any) -> str:
    labels = dict(json.loads(attribute["selection_json"] or "[]"))
    match value:
        case bool():
            return "✓" if value else "✗"
        case list():
            return ", ".join(str(labels.get(key, key)) for key in value)
        case float() | Decimal():
            return f"{Decimal(str(value)).normalize():f}"
        case _:
            return str(labels.get(value, value))
