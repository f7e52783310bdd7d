import os
from dataclasses import replace
from datetime import date
from uuid import uuid4

import pytest
from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from hypothesis import assume, given, settings
from hypothesis import strategies as st

from stillnote.encryption.cipher import DecryptionError, PracticeCipher
from stillnote.encryption.fields import define_json_field, define_text_field

NAME = define_text_field("clients.full_name")
DATES = define_json_field("clients.dates", list[date])
ROW_ID = uuid4()
DATA_KEY = AESGCM(os.urandom(32))
# Every version has the same key, so only the associated data can reject a ciphertext.
CIPHER = PracticeCipher(uuid4(), 1, lambda _version: DATA_KEY)

seeded = settings(derandomize=True, deadline=None)


@seeded
@given(st.text())
def test_text_survives_a_round_trip(value):
    assert CIPHER.decrypt(NAME, ROW_ID, CIPHER.encrypt(NAME, ROW_ID, value)) == value


@seeded
@given(st.lists(st.dates()))
def test_json_survives_a_round_trip(value):
    assert CIPHER.decrypt(DATES, ROW_ID, CIPHER.encrypt(DATES, ROW_ID, value)) == value


@seeded
@given(st.text())
def test_equal_values_have_different_ciphertexts(value):
    assert CIPHER.encrypt(NAME, ROW_ID, value) != CIPHER.encrypt(NAME, ROW_ID, value)


@seeded
@given(st.text(), st.data())
def test_any_changed_byte_is_detected(value, data):
    ciphertext = bytearray(CIPHER.encrypt(NAME, ROW_ID, value))
    ciphertext[data.draw(st.integers(0, len(ciphertext) - 1))] ^= data.draw(st.integers(1, 255))

    with pytest.raises(DecryptionError):
        CIPHER.decrypt(NAME, ROW_ID, bytes(ciphertext))


@seeded
@given(st.text(), st.data())
def test_any_truncation_is_detected(value, data):
    ciphertext = CIPHER.encrypt(NAME, ROW_ID, value)

    with pytest.raises(DecryptionError):
        CIPHER.decrypt(NAME, ROW_ID, ciphertext[: data.draw(st.integers(0, len(ciphertext) - 1))])


@seeded
@given(st.uuids())
def test_ciphertext_does_not_decrypt_in_another_row(row_id):
    with pytest.raises(DecryptionError):
        CIPHER.decrypt(NAME, row_id, CIPHER.encrypt(NAME, ROW_ID, "Ada"))


@seeded
@given(st.text())
def test_ciphertext_does_not_decrypt_in_another_column(field_name):
    assume(field_name != NAME.name)

    with pytest.raises(DecryptionError):
        CIPHER.decrypt(define_text_field(field_name), ROW_ID, CIPHER.encrypt(NAME, ROW_ID, "Ada"))


@seeded
@given(st.uuids())
def test_ciphertext_does_not_decrypt_in_another_practice(practice_id):
    other_cipher = replace(CIPHER, practice_id=practice_id)

    with pytest.raises(DecryptionError):
        other_cipher.decrypt(NAME, ROW_ID, CIPHER.encrypt(NAME, ROW_ID, "Ada"))
