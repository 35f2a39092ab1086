from typing import Annotated

from fastapi import Header

AcceptLanguage = Annotated[str, Header(alias="Accept-Language", default_factory=str)]
