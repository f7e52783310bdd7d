from sqlmodel import select

from stillnote.context import ServerContext
from stillnote.encryption.cipher import DecryptionError
from stillnote.encryption.key_store import KeyStoreError
from stillnote.operations.errors import OperationError
from stillnote.practices.models import PRACTICE_KEY_CHECK, Practice


async def verify_key_store(context: ServerContext) -> None:
    """Raise OperationError unless the key store holds the keys of every practice."""
    async with context.session_factory() as database:
        practices = (await database.exec(select(Practice))).all()
    for practice in practices:
        try:
            cipher = context.key_store.get_cipher(practice.id)
            cipher.decrypt(PRACTICE_KEY_CHECK, practice.id, practice.key_check)
            # key_check covers the newest version; older rows need each earlier one.
            for version in range(1, cipher.key_version + 1):
                cipher.get_data_key(version)
            context.key_store.get_audit_key(practice.id)
        except (KeyStoreError, DecryptionError) as error:
            raise OperationError(
                f"The key store does not match the database: {error} "
                "Check MASTER_KEY, or restore KEY_DIRECTORY from a backup."
            ) from None
