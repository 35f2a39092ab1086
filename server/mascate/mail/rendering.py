"""Renders the templates and assembles them into MIME messages."""

from dataclasses import dataclass
from email.headerregistry import Address
from email.message import EmailMessage

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from mascate.mail.brand import Brand
from mascate.mail.localization import Localizer

LOGO_CONTENT_ID = "logo@mascate"

environment = Environment(
    loader=PackageLoader("mascate.mail"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


@dataclass(frozen=True)
class EmailContent:
    """`template_name` has an `.html` and a `.txt` file, which both receive `context`."""

    subject: str
    template_name: str
    context: dict[str, object]
    reply_to: Address | None = None


def render_template(file_name: str, brand: Brand, localizer: Localizer, **context: object) -> str:
    template = environment.get_template(file_name)
    return template.render(brand=brand, localizer=localizer, t=localizer.translate, **context)


def build_message(content: EmailContent, brand: Brand, localizer: Localizer) -> EmailMessage:
    """Return a message with its subject and bodies. The caller adds the sender and recipient."""
    logo_url = f"cid:{LOGO_CONTENT_ID}" if brand.logo_png else None
    text = render_template(f"{content.template_name}.txt", brand, localizer, **content.context)
    html = render_template(
        f"{content.template_name}.html", brand, localizer, logo_url=logo_url, **content.context
    )

    message = EmailMessage()
    message["Subject"] = sanitize_header_text(content.subject)
    if content.reply_to:
        message["Reply-To"] = content.reply_to
    message.set_content(text, cte="quoted-printable")
    message.add_alternative(html, subtype="html", cte="quoted-printable")
    if brand.logo_png:
        # Embedded, because media URLs need a token and mail clients block remote images.
        _, html_part = message.iter_parts()
        html_part.add_related(
            brand.logo_png, "image", "png", cid=f"<{LOGO_CONTENT_ID}>", disposition="inline"
        )
    return message


def build_address(display_name: str, email: str) -> Address:
    username, _, domain = email.rpartition("@")
    return Address(sanitize_header_text(display_name), username, domain)


def sanitize_header_text(text: str) -> str:
    """Remove line breaks, and break up RFC 2047 encoded words, which could decode to one."""
    return " ".join(text.split()).replace("=?", "= ?")
