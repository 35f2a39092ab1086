"""Reads a feed to its end before anything is stored, so that a failed feed changes nothing."""

import time
from collections.abc import Callable, Iterable
from dataclasses import dataclass, field
from typing import Any, Generic, TypeVar

from pydantic import ValidationError

from mascate.erp.connector import Feed, FeedPage
from mascate.erp.errors import ErpError, FailureCode
from mascate.erp.feeds.codes import UnknownCodeError
from mascate.erp.records import MAX_CODE_LENGTH
from mascate.erp.schemas import FeedReport, SkippedRow, SkipReason

MAX_RECORD_COUNT = 3_000_000
MAX_DURATION_SECONDS = 3600
MAX_PAGES_WITHOUT_PROGRESS = 100
MAX_REPORTED_ROW_COUNT = 20

# The codes that identify a record within its feed.
Key = tuple[str, ...]
Row = TypeVar("Row")


@dataclass
class Snapshot(Generic[Row]):
    rows: dict[Key, Row] = field(default_factory=dict)
    skipped_keys: set[Key] = field(default_factory=set)
    # Records without a readable key. Any stored row could be one of them.
    unidentified_count: int = 0
    skipped_count: int = 0
    skipped_rows: list[SkippedRow] = field(default_factory=list)
    # True when the feed was read with a filter.
    is_partial: bool = False

    def can_infer_deletions(self) -> bool:
        return not self.is_partial and self.unidentified_count == 0

    def count_distinct_keys(self) -> int:
        return len(self.rows) + len(self.skipped_keys)

    def add_row(self, key: Key, row: Row) -> None:
        self.rows[key] = row
        self.skipped_keys.discard(key)

    def skip_record(self, key: Key | None, reason: SkipReason, detail: str) -> None:
        self.skipped_count += 1
        if key is None:
            self.unidentified_count += 1
        elif key not in self.rows:
            self.skipped_keys.add(key)
        if len(self.skipped_rows) < MAX_REPORTED_ROW_COUNT:
            code = " / ".join(key) if key else None
            self.skipped_rows.append(SkippedRow(code=code, reason=reason, detail=detail))

    def build_report(self, feed: Feed) -> FeedReport:
        return FeedReport(
            feed=feed,
            record_count=len(self.rows),
            skipped_count=self.skipped_count,
            skipped_rows=self.skipped_rows,
        )


def read_snapshot(
    pages: Iterable[FeedPage], key_fields: tuple[str, ...], build_row: Callable[[Any], Row]
) -> Snapshot[Row]:
    """Build a row from each record. Raises ErpError unless the feed ends, and ends complete."""
    snapshot = Snapshot[Row]()
    deadline = time.monotonic() + MAX_DURATION_SECONDS
    pages_without_progress = 0
    expected_count = 0
    for page in pages:
        previous_count = snapshot.count_distinct_keys()
        for record in page.records:
            _add_record(snapshot, _read_key(record, key_fields), record, build_row)
        has_progress = snapshot.count_distinct_keys() > previous_count
        pages_without_progress = 0 if has_progress else pages_without_progress + 1
        _check_limits(snapshot, pages_without_progress, deadline)
        expected_count = page.total_count or 0

    received_count = snapshot.count_distinct_keys() + snapshot.unidentified_count
    if received_count < expected_count:
        raise ErpError(
            FailureCode.FEED_TRUNCATED, f"received {received_count} of {expected_count} records"
        )
    return snapshot


def _read_key(record: Any, key_fields: tuple[str, ...]) -> Key | None:
    if not isinstance(record, dict):
        return None
    key: tuple[Any, ...] = tuple(map(record.get, key_fields))
    for code in key:
        if not isinstance(code, str) or not 0 < len(code) <= MAX_CODE_LENGTH or "\0" in code:
            return None
    return key


def _add_record(
    snapshot: Snapshot[Row], key: Key | None, record: Any, build_row: Callable[[Any], Row]
) -> None:
    try:
        row = build_row(record)
    except ValidationError as error:
        location = error.errors()[0]["loc"]
        snapshot.skip_record(key, SkipReason.INVALID_RECORD, str(location[0]) if location else "")
    except UnknownCodeError as error:
        snapshot.skip_record(key, SkipReason.UNKNOWN_CODE, str(error))
    else:
        if key is None:
            snapshot.skip_record(key, SkipReason.INVALID_RECORD, "code")
        else:
            snapshot.add_row(key, row)


def _check_limits(snapshot: Snapshot[Row], pages_without_progress: int, deadline: float) -> None:
    if pages_without_progress >= MAX_PAGES_WITHOUT_PROGRESS:
        raise ErpError(
            FailureCode.FEED_ENDLESS, f"{pages_without_progress} pages in a row had no new record"
        )
    if snapshot.count_distinct_keys() > MAX_RECORD_COUNT:
        raise ErpError(FailureCode.FEED_ENDLESS, f"more than {MAX_RECORD_COUNT} records")
    if time.monotonic() > deadline:
        raise ErpError(FailureCode.TIMEOUT, f"not complete after {MAX_DURATION_SECONDS} seconds")
