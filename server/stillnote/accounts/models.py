from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class Invitation(SQLModel, table=True):
    """A user's one open invitation. Accepting or replacing it deletes the row."""

    __tablename__ = "invitations"

    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    token_hash: bytes = Field(unique=True)
    expires_at: datetime
