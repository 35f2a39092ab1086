import pytest
from sqlalchemy import func, update

from mascate.database import open_session
from mascate.erp import tasks
from mascate.erp.connectors import open_connector
from mascate.erp.importer import run_import
from mascate.erp.models import SubmissionAttempt
from mascate.worker import celery_app
from tests.erp.support.fake_erp import FakeErp
from tests.erp.support.http_server import serve_http
from tests.erp.support.phone import create_phone
from tests.erp.support.records import connect_erp
from tests.erp.tryton.server import ADMIN_PASSWORD, run_trytond

CONNECTOR_TIMEOUT_SECONDS = 120


@pytest.fixture
def fake_erp():
    erp = FakeErp()
    with serve_http(erp.handle_request) as url:
        erp.set_url(url)
        yield erp


@pytest.fixture(scope="session")
def tryton(tmp_path_factory):
    # These modules need the optional "tryton" dependency group.
    from proteus.config import set_xmlrpc_session

    from tests.erp.tryton.backend import TrytonBackend
    from tests.erp.tryton.seed import seed_database

    with (
        run_trytond(tmp_path_factory.mktemp("tryton")) as url,
        set_xmlrpc_session(f"{url}/rpc/", "admin", ADMIN_PASSWORD),
    ):
        seed_database()
        yield TrytonBackend(url)


@pytest.fixture(params=["fake_erp", pytest.param("tryton", marks=pytest.mark.tryton)])
def erp(request):
    """Runs the test once for each connector."""
    return request.getfixturevalue(request.param)


@pytest.fixture
def connector(erp):
    with open_connector(erp.settings, CONNECTOR_TIMEOUT_SECONDS) as erp_connector:
        yield erp_connector


@pytest.fixture
def connected_erp(company, fake_erp):
    """The fake ERP, connected to the company and not imported yet."""
    connect_erp(company, fake_erp.settings)
    return fake_erp


@pytest.fixture
def imported_erp(company, connected_erp):
    assert run_import(company.id).failure_code is None
    connected_erp.requests.clear()
    return connected_erp


@pytest.fixture
def phone(company, imported_erp, create_client):
    return create_phone(company, create_client)


@pytest.fixture
def run_tasks(enqueued_tasks):
    """Returns a function that runs the enqueued tasks, and those that they enqueue."""

    def run():
        while enqueued_tasks:
            name, arguments = enqueued_tasks.pop(0)
            celery_app.tasks[name](*arguments)

    return run


@pytest.fixture
def run_retries(run_tasks):
    """Returns a function that lets every retry delay pass, and runs the sweep."""

    def run():
        with open_session() as session:
            session.execute(update(SubmissionAttempt).values(next_attempt_at=func.now()))
        tasks.sweep_pending_work()
        run_tasks()

    return run


@pytest.fixture
def received_order_id(phone, run_tasks):
    order_id = phone.submit_order()
    run_tasks()
    return order_id
