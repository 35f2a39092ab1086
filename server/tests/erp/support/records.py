"""Access to the server's stored rows."""

from sqlalchemy import select

from mascate.database import open_session
from mascate.erp.connections import save_connection


def connect_erp(company, settings):
    with open_session() as session:
        save_connection(session, company.id, settings)


def list_rows(model, **filters):
    with open_session() as session:
        return list(session.scalars(select(model).filter_by(**filters)))


def get_row(model, **filters):
    [row] = list_rows(model, **filters)
    return row


def list_live_codes(model):
    return sorted(row.erp_code for row in list_rows(model, is_deleted=False))


def get_feed_report(report, feed):
    return next(each for each in report.feeds if each.feed == feed)
