"""The application factory: `uvicorn app.main:create_app --factory`."""

import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI, Request, status
from fastapi.middleware.cors import CORSMiddleware
from fastapi.responses import JSONResponse

from app.database import create_database_engine
from app.errors import MediaPackError
from app.media_store import MediaStore
from app.routes import health, media
from app.schemas import ErrorResponse
from app.settings import Settings

logger = logging.getLogger(__name__)


def create_app() -> FastAPI:
    logging.basicConfig(format="%(levelname)s: %(name)s: %(message)s")
    settings = Settings()
    app = FastAPI(
        title="Unfurl media API",
        version="1.0.0",
        lifespan=manage_lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses={503: {"description": "The media is unavailable.", "model": ErrorResponse}},
    )
    app.state.settings = settings
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["GET", "HEAD"],
        allow_headers=["Range", "If-Range", "If-None-Match"],
        expose_headers=["Content-Range", "ETag"],
    )
    app.add_exception_handler(MediaPackError, handle_media_pack_error)
    app.include_router(health.router)
    app.include_router(media.router)
    return app


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[dict[str, MediaStore]]:
    settings: Settings = app.state.settings
    engine = create_database_engine(settings.database_url)
    media_store = MediaStore(engine, settings)
    await log_mismatches(media_store)
    yield {"media_store": media_store}
    engine.dispose()


async def log_mismatches(media_store: MediaStore) -> None:
    """Log without aborting start-up: the server recovers as soon as the cause is fixed."""
    try:
        for mismatch in await media_store.find_mismatches():
            logger.warning("Catalogue mismatch: %s", mismatch)
    except MediaPackError as error:
        logger.warning("Catalogue not verified: %s", error)


async def handle_media_pack_error(_request: Request, error: Exception) -> JSONResponse:
    return JSONResponse({"detail": str(error)}, status.HTTP_503_SERVICE_UNAVAILABLE)
