from string import Formatter

import pytest

from mascate.companies.models import Language
from mascate.mail.brand import Brand
from mascate.mail.localization import load_messages, negotiate_language


def list_placeholders(messages):
    """Map each key of the nested `messages` to its message's placeholder names."""
    if isinstance(messages, dict):
        return {key: list_placeholders(value) for key, value in messages.items()}
    return {name for _, name, _, _ in Formatter().parse(messages) if name}


def test_languages_have_same_keys_and_placeholders():
    english, portuguese = (list_placeholders(load_messages(language)) for language in Language)

    assert english == portuguese


@pytest.mark.parametrize(
    ("accept_language", "expected_language"),
    [("en-GB,pt;q=0.8", "en"), ("es, PT-br", "pt-BR"), ("fr", "pt-BR"), ("", "pt-BR")],
)
def test_first_supported_language_is_chosen(accept_language, expected_language):
    assert negotiate_language(accept_language, Language.PORTUGUESE) == expected_language


@pytest.mark.parametrize(
    ("color", "expected_color"), [("#F5C518", "#000000"), ("#1652F0", "#FFFFFF")]
)
def test_text_contrasts_with_brand_color(color, expected_color):
    assert Brand("Aurora Foods", color, logo_png=None).text_color == expected_color
