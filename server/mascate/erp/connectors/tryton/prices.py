"""Price lists. Minimum prices come from a companion list."""

import re
from collections.abc import Iterator, Sequence
from decimal import Decimal

from mascate.erp.connector import FeedPage
from mascate.erp.connectors.tryton.items import ITEM_DOMAIN
from mascate.erp.connectors.tryton.money import convert_to_cents
from mascate.erp.connectors.tryton.rpc import Row, TrytonRpc

MINIMUM_LIST_SUFFIX = " (minimum)"
FIXED_PRICE_FORMULA = re.compile(r"\s*\d+(\.\d+)?\s*")
COMPUTED_PRICE_BATCH_SIZE = 50


def read_price_tables(rpc: TrytonRpc) -> Iterator[FeedPage]:
    list_pairs = _read_price_list_pairs(rpc)
    yield FeedPage([{"code": str(row["id"]), "name": row["name"]} for row, _ in list_pairs])


def read_prices(rpc: TrytonRpc) -> Iterator[FeedPage]:
    products = rpc.search_rows("product.product", ITEM_DOMAIN, ["code"])
    item_codes = {product["id"]: product["code"] for product in products}
    for price_list, minimum_list in _read_price_list_pairs(rpc):
        prices = _read_list_prices(rpc, price_list["id"], set(item_codes))
        minimums = _read_list_prices(rpc, minimum_list["id"], set(prices)) if minimum_list else {}
        yield FeedPage(
            [
                {
                    "priceTableCode": str(price_list["id"]),
                    "itemCode": item_codes[product_id],
                    "unitPrice": convert_to_cents(price),
                    "minUnitPrice": convert_to_cents(minimums.get(product_id)),
                }
                for product_id, price in prices.items()
            ]
        )


def _read_price_list_pairs(rpc: TrytonRpc) -> list[tuple[Row, Row | None]]:
    """Return each selling price list with its minimum list."""
    price_lists = rpc.search_rows(
        "product.price_list",
        [["company", "=", rpc.company_id], ["tax_included", "=", False]],
        ["name"],
    )
    lists_by_name = {row["name"]: row for row in price_lists}
    return [
        (row, lists_by_name.get(row["name"] + MINIMUM_LIST_SUFFIX))
        for row in price_lists
        if not row["name"].endswith(MINIMUM_LIST_SUFFIX)
    ]


def _read_list_prices(
    rpc: TrytonRpc, price_list_id: int, product_ids: set[int]
) -> dict[int, Decimal | None]:
    """Return the price of one unit of each product that a line of the list matches.

    Tryton's own computation is slow and falls back to the list price for an unlisted
    product, so it is used only for the products whose formula is not a plain number.
    """
    formulas = _match_formulas(rpc, price_list_id, product_ids)
    prices: dict[int, Decimal | None] = {
        product_id: Decimal(formula)
        for product_id, formula in formulas.items()
        if FIXED_PRICE_FORMULA.fullmatch(formula)
    }
    return prices | _compute_prices(rpc, price_list_id, sorted(formulas.keys() - prices.keys()))


def _match_formulas(rpc: TrytonRpc, price_list_id: int, product_ids: set[int]) -> dict[int, str]:
    lines = rpc.search_rows(
        "product.price_list.line",
        [
            ["price_list", "=", price_list_id],
            ["OR", ["quantity", "=", None], ["quantity", "<=", 1]],
        ],
        ["sequence", "product", "category", "formula"],
    )
    # The first matching line wins. Tryton sorts a line without a sequence first.
    lines.sort(key=lambda line: (line["sequence"] is not None, line["sequence"] or 0))
    formulas: dict[int, str] = {}
    for line in lines:
        for product_id in _match_products(rpc, line, product_ids):
            formulas.setdefault(product_id, line["formula"])
    return formulas


def _match_products(rpc: TrytonRpc, line: Row, product_ids: set[int]) -> set[int]:
    if line["product"]:
        product_ids = product_ids & {line["product"]}
    if line["category"]:
        domain = [["template.categories_all", "child_of", [line["category"]], "parent"]]
        members = rpc.search_rows("product.product", domain, ["id"])
        product_ids = product_ids & {member["id"] for member in members}
    return product_ids


def _compute_prices(
    rpc: TrytonRpc, price_list_id: int, product_ids: Sequence[int]
) -> dict[int, Decimal | None]:
    prices: dict[int, Decimal | None] = {}
    for start in range(0, len(product_ids), COMPUTED_PRICE_BATCH_SIZE):
        products = rpc.call(
            "product.product",
            "read",
            product_ids[start : start + COMPUTED_PRICE_BATCH_SIZE],
            ["sale_price_uom"],
            price_list=price_list_id,
            quantity=1,
        )
        prices |= {product["id"]: product["sale_price_uom"] for product in products}
    return prices
