"""Texts and number and date formats of the e-mails and link pages."""

import tomllib
from datetime import datetime, timedelta
from decimal import Decimal
from functools import cache
from importlib.resources import files
from typing import Any
from zoneinfo import ZoneInfo

from babel import Locale, dates, numbers

from mascate.companies.models import Language


def negotiate_language(accept_language: str, default: Language) -> Language:
    """Return the first supported language of an Accept-Language header, whatever its region."""
    for tag in accept_language.lower().split(","):
        for language in Language:
            if tag.strip().startswith(language.partition("-")[0]):
                return language
    return default


@cache
def load_messages(language: Language) -> dict[str, Any]:
    source = files("mascate.mail") / "locales" / f"{language}.toml"
    return tomllib.loads(source.read_text(encoding="utf-8"))


class Localizer:
    def __init__(self, language: Language) -> None:
        self.language = language
        self._locale = Locale.parse(language, sep="-")

    def translate(self, key: str, **params: object) -> str:
        """Return the message at the dotted `key`, with `params` filled in."""
        message: Any = load_messages(self.language)
        for segment in key.split("."):
            message = message[segment]
        return str(message).format(**params)

    def format_money(self, cents: int, currency: str) -> str:
        amount = Decimal(cents).scaleb(-2)
        return numbers.format_currency(amount, currency, locale=self._locale, currency_digits=False)

    def format_decimal(self, value: Decimal) -> str:
        return numbers.format_decimal(value, locale=self._locale)

    def format_date(self, instant: datetime, time_zone: str) -> str:
        local_date = instant.astimezone(ZoneInfo(time_zone)).date()
        return dates.format_date(local_date, self.translate("date_pattern"), locale=self._locale)

    def format_duration(self, duration: timedelta) -> str:
        return dates.format_timedelta(duration, threshold=1, locale=self._locale)
