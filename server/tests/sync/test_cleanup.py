from datetime import timedelta

import pytest
from sqlalchemy import func, select, update

from mascate.database import open_session
from mascate.models import get_current_time
from mascate.sync import tasks
from mascate.sync.models import PushOutcome
from tests.sync_requests import pull_records, push_entry


def run_cleanup_after(day_count):
    with open_session() as session:
        created_at = get_current_time() - timedelta(days=day_count)
        session.execute(update(PushOutcome).values(created_at=created_at))
    tasks.delete_old_push_outcomes()


@pytest.mark.parametrize(("day_count", "expected_count"), [(179, 1), (181, 0)])
def test_outcome_is_kept_for_180_days(
    seller_client, build_order_entry, session, day_count, expected_count
):
    push_entry(seller_client, build_order_entry())

    run_cleanup_after(day_count)

    assert session.scalar(select(func.count()).select_from(PushOutcome)) == expected_count


def test_submission_repeated_after_the_cleanup_stays_one_order(seller_client, build_order_entry):
    entry = build_order_entry()
    push_entry(seller_client, entry)
    run_cleanup_after(181)

    result = push_entry(seller_client, entry)

    assert result["status"] == "uploaded"
    assert pull_records(seller_client, "order") == [result["record"]]
