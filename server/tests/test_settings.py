import pytest

from mascate.settings import get_settings


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SIGNING_KEY", ""),
        ("ENCRYPTION_KEY", "too-short"),
        ("DATABASE_URL", "mysql://localhost/mascate"),
        ("RATE_LIMIT_PER_ACCOUNT", "often"),
        ("MAIL_FROM", "Aurora Foods"),
    ],
)
def test_invalid_variable_stops_process_with_its_name(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name):
        get_settings.__wrapped__()
