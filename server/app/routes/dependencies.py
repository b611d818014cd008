from typing import Annotated

from fastapi import Depends, Request

from app.media_store import MediaStore


async def get_media_store(request: Request) -> MediaStore:
    media_store: MediaStore = request.state.media_store
    return media_store


MediaStoreDependency = Annotated[MediaStore, Depends(get_media_store)]
