from uuid import uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from stillnote.encryption.key_store import KeyStore
from stillnote.practices.models import PRACTICE_KEY_CHECK, Practice

DEFAULT_CRISIS_LINES = (
    ("Emergency", "000"),
    ("Lifeline", "13 11 14"),
    ("Suicide Call Back Service", "1300 659 467"),
    ("13YARN", "13 92 76"),
    ("Kids Helpline", "1800 55 1800"),
    ("Beyond Blue", "1300 22 4636"),
    ("1800RESPECT", "1800 737 732"),
    ("MensLine", "1300 78 99 78"),
)


async def add_practice(
    database: AsyncSession, key_store: KeyStore, *, name: str, region: str, time_zone: str
) -> Practice:
    """Add a practice without committing. Nothing else creates a practice's first keys."""
    practice_id = uuid4()
    key_store.create_practice_keys(practice_id)
    practice = Practice(
        id=practice_id,
        name=name,
        region=region,
        time_zone=time_zone,
        crisis_lines=[{"label": label, "phone": phone} for label, phone in DEFAULT_CRISIS_LINES],
        key_check=key_store.get_cipher(practice_id).encrypt(PRACTICE_KEY_CHECK, practice_id, b""),
    )
    database.add(practice)
    await database.flush()
    return practice
