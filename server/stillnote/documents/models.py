from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import LargeBinary
from sqlmodel import Field, SQLModel

from stillnote.clock import get_current_time
from stillnote.encryption.fields import Ciphertext, define_text_field

DOCUMENT_TITLE = define_text_field("documents.title")


class Document(SQLModel, table=True):
    __tablename__ = "documents"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    practice_id: UUID = Field(foreign_key="practices.id")
    client_id: UUID = Field(foreign_key="clients.id", index=True)
    title: Ciphertext = Field(sa_type=LargeBinary)
    mime_type: str
    storage_key: str
    size_bytes: int
    uploaded_at: datetime = Field(default_factory=get_current_time)
