from stillnote.audit.router import router as audit_router
from stillnote.auth.router import router as auth_router
from stillnote.clients.router import router as clients_router
from stillnote.documents.content_router import router as document_content_router
from stillnote.health import router as health_router
from stillnote.notes.router import router as notes_router
from stillnote.practices.router import router as practices_router
from stillnote.today.router import router as today_router

ROUTERS = (
    health_router,
    practices_router,
    document_content_router,
    auth_router,
    today_router,
    clients_router,
    notes_router,
    audit_router,
)
