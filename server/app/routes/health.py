from fastapi import APIRouter

from app.routes.dependencies import MediaStoreDependency
from app.schemas import Health

router = APIRouter(tags=["health"])


@router.get("/health")
async def get_health(media_store: MediaStoreDependency) -> Health:
    """Succeed when the database is reachable and a pack is published."""
    await media_store.get_catalogue()
    return Health(status="ok")
