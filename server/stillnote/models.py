"""Imports every table, so that `metadata` describes the whole schema."""

from sqlmodel import SQLModel

import stillnote.accounts.models
import stillnote.appointments.models
import stillnote.audit.models
import stillnote.audit_log.models
import stillnote.auth.models
import stillnote.clients.models
import stillnote.documents.models
import stillnote.intake.models
import stillnote.notes.models
import stillnote.operations.models
import stillnote.passkeys.models
import stillnote.practices.models  # noqa: F401

metadata = SQLModel.metadata
