"""Loads demo companies from dev/data into the server's database.

It runs as a service because importing the server package takes longer than seeding a company,
and every end-to-end test seeds one. Master data arrives through a real import from the ERP
stand-in. Repeating a seed keeps what users have changed since.
"""

import asyncio
import json
import shutil
from datetime import datetime
from decimal import Decimal
from pathlib import Path
from uuid import UUID

from fastapi import FastAPI, Request
from pydantic.alias_generators import to_snake
from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from history import add_history
from mascate.auth.hashing import password_context
from mascate.companies.models import Company, Language
from mascate.database import open_session
from mascate.erp.connections import save_connection
from mascate.erp.connector import ConnectionSettings
from mascate.erp.importer import run_import
from mascate.log import configure_logging
from mascate.media.storage import store_image
from mascate.models import JsonObject
from mascate.orders.models import Order
from mascate.settings import get_settings
from mascate.users.models import User

LOGO_KEY = "demo-logo.png"
COMPANY_FIELDS = (
    "name",
    "primary_color",
    "secondary_color",
    "currency",
    "time_zone",
    "support_name",
    "support_email",
    "support_phone",
)

configure_logging()
# The lowest cost makes seeding and test sign-ins fast.
password_context.update(bcrypt_sha256__rounds=4)

app = FastAPI()
imported_company_ids: list[UUID] = []


def parse_json_object(values: JsonObject) -> JsonObject:
    return {
        to_snake(key): datetime.fromisoformat(value) if key.endswith("At") and value else value
        for key, value in values.items()
    }


def create_company(session: Session, company_id: UUID, seed: JsonObject) -> None:
    company = Company(
        id=company_id,
        language=Language.ENGLISH,
        logo_key=seed["logo_path"] and LOGO_KEY,
        **{field: seed[field] for field in COMPANY_FIELDS},
    )
    session.add_all(
        User(
            company=company,
            email=user["email"],
            name=user["name"],
            role=user["role"],
            max_discount_pct=Decimal(user["max_discount_pct"]),
            password_hash=password_context.hash(user["password"]),
        )
        for user in seed["users"]
    )
    session.flush()


def copy_photos(source_company_id: UUID, company_id: UUID) -> None:
    """The import then finds the photos in place and does not resize them again."""
    media_directory = get_settings().media_directory
    shutil.copytree(
        media_directory / str(source_company_id),
        media_directory / str(company_id),
        ignore=shutil.ignore_patterns("*.png", "*.tmp"),
        dirs_exist_ok=True,
    )


def import_master_data(company_id: UUID, connection: JsonObject) -> None:
    if imported_company_ids:
        copy_photos(imported_company_ids[0], company_id)
    with open_session() as session:
        save_connection(session, company_id, ConnectionSettings(connector="rest", **connection))
    report = run_import(company_id)
    if report.failure_code:
        raise RuntimeError(f"The import of company {company_id} failed: {report}")
    imported_company_ids.append(company_id)


def seed_company(company_id: UUID, seed: JsonObject) -> None:
    with open_session() as session:
        if session.get(Company, company_id) is None:
            create_company(session, company_id, seed)
    if seed["logo_path"]:
        asyncio.run(store_image(company_id, LOGO_KEY, Path(seed["logo_path"]).read_bytes()))
    if not seed["is_imported"]:
        return

    import_master_data(company_id, seed["connection"])
    with open_session() as session:
        if not session.scalar(select(exists().where(Order.company_id == company_id))):
            add_history(session, company_id, seed)


@app.put("/companies/{company_id}")
async def put_company(company_id: UUID, request: Request) -> None:
    seed = json.loads(await request.body(), object_hook=parse_json_object)
    await asyncio.to_thread(seed_company, company_id, seed)


@app.post("/companies/{company_id}/import")
def import_company(company_id: UUID) -> None:
    run_import(company_id)
