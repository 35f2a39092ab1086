"""The page that an e-mailed link opens. Mail clients do not follow `mascate://` links."""

from base64 import b64encode

from fastapi.responses import HTMLResponse
from sqlalchemy.orm import Session

from mascate.auth import links
from mascate.auth.models import LinkPurpose
from mascate.companies.models import Language
from mascate.mail.brand import DEFAULT_BRAND, load_brand
from mascate.mail.localization import Localizer, negotiate_language
from mascate.mail.rendering import render_template

# The page's address holds the token, so it must not be cached, indexed or sent as a referrer.
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; img-src data:; style-src 'unsafe-inline'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
}


def build_data_url(png: bytes) -> str:
    return f"data:image/png;base64,{b64encode(png).decode()}"


def render_link_page(
    session: Session, purpose: LinkPurpose, token: str, accept_language: str
) -> HTMLResponse:
    """Opening the page does not use the link up, since mail scanners open every link."""
    link = links.find_link(session, purpose, token)
    if link:
        brand = load_brand(link.user.company)
        default_language = link.user.company.language
        failure = links.find_link_failure(link)
    else:
        brand = DEFAULT_BRAND
        default_language = Language.ENGLISH
        failure = links.LinkFailure.INVALID

    html = render_template(
        "link_page.html",
        brand,
        Localizer(negotiate_language(accept_language, default_language)),
        state=f"{purpose}_{failure}" if failure else purpose,
        logo_url=build_data_url(brand.logo_png) if brand.logo_png else None,
        app_url=None if failure else links.build_app_url(purpose, token),
        page_url=links.build_page_url(purpose, token),
    )
    return HTMLResponse(html, headers=PAGE_HEADERS)
