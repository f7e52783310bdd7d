from stillnote.documents.content_router import router as document_content_router
from stillnote.health import router as health_router
from stillnote.practices.router import router as practices_router

ROUTERS = (
    health_router,
    practices_router,
    document_content_router,
)
