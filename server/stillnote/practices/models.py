from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import LargeBinary
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from stillnote.clock import get_current_time
from stillnote.encryption.fields import Ciphertext, define_bytes_field

PRACTICE_KEY_CHECK = define_bytes_field("practices.key_check")


class Practice(SQLModel, table=True):
    __tablename__ = "practices"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name: str
    region: str
    time_zone: str
    crisis_lines: list[dict[str, str]] = Field(sa_type=JSONB)
    # An empty value under the latest data key: it decrypts only with the matching key store.
    key_check: Ciphertext = Field(sa_type=LargeBinary)
    created_at: datetime = Field(default_factory=get_current_time)
