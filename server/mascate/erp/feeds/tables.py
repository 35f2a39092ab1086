"""Imports the feeds whose tables only the ERP writes. No push waits for their watermarks."""

from collections.abc import Iterable
from uuid import UUID

from mascate.database import open_session
from mascate.erp.connector import Feed, FeedPage
from mascate.erp.errors import FailureCode
from mascate.erp.feeds.codes import CodeIndex
from mascate.erp.feeds.mappings import FEED_MAPPINGS, ColumnValues, FeedMapping
from mascate.erp.feeds.snapshot import Key, Snapshot, read_snapshot
from mascate.erp.feeds.staging import TableWriter
from mascate.erp.schemas import FeedReport
from mascate.sync.watermark import advance_watermark


def read_table_snapshot(
    company_id: UUID, feed: Feed, pages: Iterable[FeedPage]
) -> Snapshot[ColumnValues]:
    mapping = FEED_MAPPINGS[feed]
    codes = CodeIndex(company_id)
    key_fields = tuple(column.record_field for column in mapping.key_columns)
    return read_snapshot(pages, key_fields, lambda record: mapping.build_row(record, codes))


def store_snapshot(company_id: UUID, feed: Feed, snapshot: Snapshot[ColumnValues]) -> FeedReport:
    """Store `snapshot` in one transaction. A skipped record keeps its stored row."""
    mapping = FEED_MAPPINGS[feed]
    report = snapshot.build_report(feed)
    if mapping.is_required and not snapshot.rows:
        report.failure_code = FailureCode.FEED_EMPTY
        report.failure_detail = "the snapshot has no valid record"
        return report

    skipped_keys = _build_key_rows(company_id, mapping, snapshot.skipped_keys)
    with open_session() as session:
        updated_at = advance_watermark(session, company_id, mapping.entity)
        writer = TableWriter(session, mapping, company_id, updated_at)
        staging = writer.stage_rows("erp_rows", snapshot.rows.values())
        if snapshot.can_infer_deletions():
            skipped_staging = writer.stage_rows("erp_skipped_keys", skipped_keys)
            report.deleted_count = writer.delete_missing_rows([staging, skipped_staging])
        if snapshot.rows:
            report.changed_count = writer.update_changed_rows(staging)
            report.changed_count += writer.insert_new_rows(staging)
        if not (report.changed_count or report.deleted_count):
            # Leave the watermark where it was, so that phones have nothing to pull.
            session.rollback()
    return report


def import_table(company_id: UUID, feed: Feed, pages: Iterable[FeedPage]) -> FeedReport:
    return store_snapshot(company_id, feed, read_table_snapshot(company_id, feed, pages))


def _build_key_rows(company_id: UUID, mapping: FeedMapping, keys: set[Key]) -> list[ColumnValues]:
    codes = CodeIndex(company_id)
    return [
        {
            column.name: column.resolve_code(code, codes)
            for column, code in zip(mapping.key_columns, key, strict=True)
        }
        for key in keys
    ]
