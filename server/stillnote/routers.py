from stillnote.accounts.account_router import router as account_router
from stillnote.accounts.enrolment_router import router as enrolment_router
from stillnote.accounts.team_router import router as team_router
from stillnote.appointments.router import router as appointments_router
from stillnote.attention.router import router as attention_router
from stillnote.audit.router import router as audit_router
from stillnote.audit_log.router import router as audit_log_router
from stillnote.auth.router import router as auth_router
from stillnote.client_admin.router import router as client_admin_router
from stillnote.clients.router import router as clients_router
from stillnote.documents.content_router import router as document_content_router
from stillnote.documents.upload_router import router as document_upload_router
from stillnote.exports.router import router as exports_router
from stillnote.health import router as health_router
from stillnote.imports.router import router as imports_router
from stillnote.intake.router import router as intake_router
from stillnote.notes.router import router as notes_router
from stillnote.passkeys.router import router as passkeys_router
from stillnote.practices.router import router as practices_router
from stillnote.today.router import router as today_router

# A request is matched against the routers in order, so the most frequent come first.
ROUTERS = (
    today_router,
    clients_router,
    health_router,
    practices_router,
    document_content_router,
    auth_router,
    notes_router,
    audit_router,
    client_admin_router,
    document_upload_router,
    imports_router,
    intake_router,
    exports_router,
    account_router,
    enrolment_router,
    team_router,
    passkeys_router,
    appointments_router,
    attention_router,
    audit_log_router,
)
