from dataclasses import dataclass
from typing import Self

from sqlalchemy.ext.asyncio import AsyncEngine

from stillnote.database import SessionFactory, create_database_engine, create_session_factory
from stillnote.documents.storage import DocumentStorage
from stillnote.encryption.key_store import KeyStore
from stillnote.settings import Settings


@dataclass(frozen=True)
class ServerContext:
    """The settings and the stores that the API and the operator commands work on."""

    settings: Settings
    engine: AsyncEngine
    session_factory: SessionFactory
    key_store: KeyStore
    document_storage: DocumentStorage

    @classmethod
    def from_settings(cls, settings: Settings) -> Self:
        engine = create_database_engine(settings.database_url, settings.database_pool_size)
        return cls(
            settings=settings,
            engine=engine,
            session_factory=create_session_factory(engine),
            key_store=KeyStore.from_settings(settings),
            document_storage=DocumentStorage(settings.document_directory),
        )
