from collections.abc import Callable
from dataclasses import dataclass
from typing import Generic, NewType, TypeVar

from pydantic import TypeAdapter

T = TypeVar("T")

Ciphertext = NewType("Ciphertext", bytes)


@dataclass(frozen=True)
class EncryptedField(Generic[T]):
    """An encrypted column. `name` is authenticated with each value, so it can never change."""

    name: str
    encode: Callable[[T], bytes]
    decode: Callable[[bytes], T]


def define_bytes_field(name: str) -> EncryptedField[bytes]:
    return EncryptedField(name, bytes, bytes)


def define_text_field(name: str) -> EncryptedField[str]:
    return EncryptedField(name, str.encode, bytes.decode)


def define_json_field(name: str, value_type: type[T]) -> EncryptedField[T]:
    adapter = TypeAdapter(value_type)
    return EncryptedField(name, adapter.dump_json, adapter.validate_json)
