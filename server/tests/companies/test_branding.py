from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.smtp_server import get_body

COLORS = {"primaryColor": "#0b7a55", "secondaryColor": "#F5C518"}


def encode_image(image, image_format="PNG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def upload_logo(client, content=None):
    content = encode_image(Image.new("RGB", (8, 8))) if content is None else content
    return client.put("/company/logo", files={"file": ("logo.png", content, "image/png")})


def download_logo(client, company):
    return Image.open(BytesIO(client.get(company["logoUrl"]).content))


def test_colors_reach_seller(manager_client, seller_client):
    manager_client.put("/company/branding", json=COLORS)

    company = seller_client.get("/sync/status").json()["company"]

    assert (company["primaryColor"], company["secondaryColor"]) == ("#0B7A55", "#F5C518")


@pytest.mark.parametrize("color", ["red", "#12345", "#123456;top:0", "#123456\n"])
def test_color_must_be_six_hex_digits(manager_client, color):
    response = manager_client.put("/company/branding", json=COLORS | {"primaryColor": color})

    assert response.status_code == 422


def test_logo_keeps_transparency(manager_client, seller_client):
    content = encode_image(Image.new("RGBA", (8, 8), (255, 0, 0, 64)))

    company = upload_logo(manager_client, content).json()

    assert download_logo(seller_client, company).getpixel((0, 0)) == (255, 0, 0, 64)


def test_logo_is_stored_as_upright_png(manager_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    content = encode_image(Image.new("RGB", (40, 20)), "JPEG", exif=exif)

    logo = download_logo(manager_client, upload_logo(manager_client, content).json())

    assert (logo.format, logo.size) == ("PNG", (20, 40))


def test_new_logo_gets_new_url(manager_client):
    first_url = upload_logo(manager_client).json()["logoUrl"]

    assert upload_logo(manager_client).json()["logoUrl"] != first_url


@pytest.mark.parametrize(
    ("build_content", "expected_code"),
    [
        (lambda: b"<svg onload='alert(1)'/>", "image_invalid"),
        (lambda: encode_image(Image.effect_noise((64, 64), 50))[:200], "image_invalid"),
        (lambda: encode_image(Image.new("1", (8000, 6251))), "image_too_large"),
        (lambda: bytes(10 * 1024 * 1024 + 1), "payload_too_large"),
        (lambda: bytes(11 * 1024 * 1024), "payload_too_large"),
    ],
    ids=["not an image", "truncated", "over 50 megapixels", "1 byte over 10 MB", "11 MB"],
)
def test_refused_upload_keeps_current_logo(manager_client, build_content, expected_code):
    current_url = upload_logo(manager_client).json()["logoUrl"]

    response = upload_logo(manager_client, build_content())

    assert response.json()["code"] == expected_code
    assert manager_client.get("/sync/status").json()["company"]["logoUrl"] == current_url


def test_logo_can_be_removed(manager_client):
    upload_logo(manager_client)

    assert manager_client.delete("/company/logo").json()["logoUrl"] is None


def test_seller_cannot_upload_logo(seller_client):
    assert upload_logo(seller_client).status_code == 403


def test_emails_embed_logo(client, manager, manager_client, mailbox):
    upload_logo(manager_client)
    client.post("/auth/password/forgot", json={"email": manager.email})

    [message] = mailbox.receive_messages()

    [logo] = (part for part in message.walk() if part.get_content_type() == "image/png")
    assert logo["Content-ID"] == "<logo@mascate>"
    assert 'src="cid:logo@mascate"' in get_body(message, "html")
