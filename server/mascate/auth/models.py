from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column, relationship

from mascate.models import Base, CreatedAt, PrimaryKey, UserId
from mascate.users.models import User


class UserToken(Base):
    """An expiring secret issued to a user. Only its hash is stored."""

    __abstract__ = True

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
    created_at: Mapped[CreatedAt]


class AuthSession(UserToken):
    """One sign-in on one phone. Its token is the refresh token."""

    __tablename__ = "auth_sessions"

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class LinkPurpose(StrEnum):
    INVITATION = "invitation"
    PASSWORD_RESET = "password_reset"


class AccountLink(UserToken):
    """A single-use link, sent by e-mail, that lets its holder set the user's password."""

    __tablename__ = "account_links"

    purpose: Mapped[LinkPurpose]
    used_at: Mapped[datetime | None]
    revoked_at: Mapped[datetime | None]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)
