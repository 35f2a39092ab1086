"""Imports items, and copies their photos to media storage."""

import asyncio
from dataclasses import replace
from hashlib import sha256
from uuid import UUID

import structlog

from mascate.erp.connector import ErpConnector, Feed
from mascate.erp.errors import ErpError
from mascate.erp.feeds.mappings import ColumnValues
from mascate.erp.feeds.snapshot import Snapshot
from mascate.erp.feeds.tables import read_table_snapshot, store_snapshot
from mascate.erp.schemas import FeedReport, SkipReason
from mascate.media.images import InvalidImageError
from mascate.media.storage import has_image, store_image

# After this many, the ERP is taken to be down and the other photos wait for the next import.
MAX_CONSECUTIVE_FAILURES = 5

logger = structlog.get_logger()


class ItemImport:
    """Photos are a separate step, so that downloading them does not hold back the other feeds."""

    def __init__(self, company_id: UUID, connector: ErpConnector) -> None:
        self._company_id = company_id
        self._connector = connector
        self._snapshot = Snapshot[ColumnValues]()
        self._item_codes_by_missing_photo: dict[str, str] = {}

    def import_items(self) -> FeedReport:
        pages = self._connector.read_feed(Feed.ITEMS)
        self._snapshot = read_table_snapshot(self._company_id, Feed.ITEMS, pages)
        self._item_codes_by_missing_photo = {
            photo_id: row["erp_code"]
            for row in self._snapshot.rows.values()
            for photo_id in row["photo_ids"]
            if not has_image(self._company_id, build_photo_key(photo_id))
        }
        return self._store_items()

    def import_photos(self, report: FeedReport) -> None:
        """Download the missing photos, and add the outcome to the items' `report`."""
        if not self._item_codes_by_missing_photo:
            return
        self._download_photos()
        for photo_id, item_code in self._item_codes_by_missing_photo.items():
            self._snapshot.skip_record((item_code,), SkipReason.PHOTO_UNAVAILABLE, photo_id)
        photo_report = self._store_items()
        report.changed_count = max(report.changed_count, photo_report.changed_count)
        report.skipped_count = photo_report.skipped_count
        report.skipped_rows = photo_report.skipped_rows

    def _download_photos(self) -> None:
        failure_count = 0
        for photo_id in list(self._item_codes_by_missing_photo):
            try:
                self._download_photo(photo_id)
                failure_count = 0
            except InvalidImageError as error:
                logger.warning("erp_photo_invalid", photo_id=photo_id, error=str(error))
            except ErpError as error:
                logger.warning("erp_photo_failed", photo_id=photo_id, error=str(error))
                failure_count += 1
                if failure_count == MAX_CONSECUTIVE_FAILURES or error.retry_after_seconds:
                    return

    def _download_photo(self, photo_id: str) -> None:
        content = self._connector.read_photo(photo_id)
        if content is not None:
            asyncio.run(store_image(self._company_id, build_photo_key(photo_id), content))
            del self._item_codes_by_missing_photo[photo_id]

    def _store_items(self) -> FeedReport:
        rows = {key: self._replace_photo_ids(row) for key, row in self._snapshot.rows.items()}
        return store_snapshot(self._company_id, Feed.ITEMS, replace(self._snapshot, rows=rows))

    def _replace_photo_ids(self, row: ColumnValues) -> ColumnValues:
        values = row.copy()
        values["photo_keys"] = [
            build_photo_key(photo_id)
            for photo_id in values.pop("photo_ids")
            if photo_id not in self._item_codes_by_missing_photo
        ]
        return values


def build_photo_key(photo_id: str) -> str:
    return f"{sha256(photo_id.encode()).hexdigest()[:32]}.webp"
