import os
from uuid import uuid4

import pytest

from stillnote.encryption.cipher import HEADER
from stillnote.encryption.fields import define_text_field
from stillnote.encryption.key_store import KeyStore, KeyStoreError

NAME = define_text_field("clients.full_name")
PRACTICE_ID = uuid4()
ROW_ID = uuid4()
MASTER_KEY = os.urandom(32)
NEW_MASTER_KEY = os.urandom(32)


@pytest.fixture
def key_store(tmp_path):
    key_store = KeyStore(tmp_path, MASTER_KEY)
    key_store.create_practice_keys(PRACTICE_ID)
    return key_store


def encrypt_name(key_store):
    return key_store.get_cipher(PRACTICE_ID).encrypt(NAME, ROW_ID, "Ada")


def decrypt_name(key_store, ciphertext):
    return key_store.get_cipher(PRACTICE_ID).decrypt(NAME, ROW_ID, ciphertext)


def test_key_added_by_another_process_is_used_for_new_writes(key_store, tmp_path):
    encrypt_name(key_store)

    KeyStore(tmp_path, MASTER_KEY).add_data_key(PRACTICE_ID)

    _, key_version = HEADER.unpack_from(encrypt_name(key_store))
    assert key_version == 2


def test_old_key_version_stays_readable(key_store):
    ciphertext = encrypt_name(key_store)

    key_store.add_data_key(PRACTICE_ID)

    assert decrypt_name(key_store, ciphertext) == "Ada"


def test_request_in_flight_reads_a_newer_key_version(key_store):
    earlier_cipher = key_store.get_cipher(PRACTICE_ID)
    key_store.add_data_key(PRACTICE_ID)

    assert earlier_cipher.decrypt(NAME, ROW_ID, encrypt_name(key_store)) == "Ada"


def test_missing_keys_are_an_error_and_are_not_created(key_store):
    with pytest.raises(KeyStoreError):
        key_store.get_cipher(uuid4())

    assert list(key_store.list_practice_ids()) == [PRACTICE_ID]


def test_existing_keys_are_never_replaced(key_store):
    with pytest.raises(FileExistsError):
        key_store.create_practice_keys(PRACTICE_ID)


def test_wrong_master_key_unwraps_nothing(key_store, tmp_path):
    with pytest.raises(KeyStoreError, match="MASTER_KEY"):
        decrypt_name(KeyStore(tmp_path, NEW_MASTER_KEY), encrypt_name(key_store))


def test_rewrapped_keys_need_only_the_new_master_key(key_store, tmp_path):
    ciphertext = encrypt_name(key_store)

    KeyStore(tmp_path, NEW_MASTER_KEY, MASTER_KEY).rewrap_practice_keys(PRACTICE_ID)

    assert decrypt_name(KeyStore(tmp_path, NEW_MASTER_KEY), ciphertext) == "Ada"


def test_key_file_is_wrapped_and_private(key_store, tmp_path):
    path = tmp_path / str(PRACTICE_ID) / "audit.key"

    assert key_store.get_audit_key(PRACTICE_ID) not in path.read_bytes()
    assert path.stat().st_mode & 0o777 == 0o600
