from typing import Annotated

from fastapi import APIRouter, Header, HTTPException, Path, Response, status

from app.clip_response import ClipResponse
from app.models import CLIP_SUFFIX
from app.routes.dependencies import MediaStoreDependency
from app.schemas import ErrorResponse, Manifest, ManifestAsset

# Devices always revalidate; a shared cache (nginx, a CDN) may reuse a clip for 60 seconds.
CLIP_CACHE_CONTROL = "public, max-age=0, s-maxage=60"
BINARY_CONTENT = {"schema": {"type": "string", "format": "binary"}}
RANGE_HEADER_DESCRIPTIONS = {
    "range": "The bytes to return, such as `bytes=1000-`.",
    "if-range": "An ETag. If it is not the clip's, Range is ignored.",
}

router = APIRouter(prefix="/media", tags=["media"])


@router.head("/manifest", include_in_schema=False)
@router.get("/manifest")
async def get_manifest(media_store: MediaStoreDependency, response: Response) -> Manifest:
    """List the clips of the published pack, ordered by key."""
    catalogue = await media_store.get_catalogue()
    response.headers["Cache-Control"] = "no-cache"
    assets = [
        ManifestAsset(
            key=asset.key,
            bytes=asset.size_bytes,
            sha256=asset.sha256,
            url=f"{router.prefix}/{asset.filename}",
        )
        for asset in catalogue.assets_by_key.values()
    ]
    return Manifest(version=catalogue.version, assets=assets)


@router.head("/{key}", include_in_schema=False)
@router.get(
    "/{key}",
    response_class=Response,
    responses={
        200: {"description": "The whole clip.", "content": {"video/mp4": BINARY_CONTENT}},
        206: {
            "description": "The requested byte ranges.",
            "content": {"video/mp4": BINARY_CONTENT, "multipart/byteranges": BINARY_CONTENT},
        },
        304: {"description": "If-None-Match matches the clip's ETag."},
        400: {"description": "Range is malformed.", "model": ErrorResponse},
        404: {"description": "The key is not in the published pack.", "model": ErrorResponse},
        416: {"description": "Range starts past the end of the clip.", "model": ErrorResponse},
    },
    # FileResponse reads these two headers from the request itself.
    openapi_extra={
        "parameters": [
            {"name": name, "in": "header", "description": description, "schema": {"type": "string"}}
            for name, description in RANGE_HEADER_DESCRIPTIONS.items()
        ]
    },
)
async def get_clip(
    key: Annotated[str, Path(description="An asset key, with or without `.mp4`.")],
    media_store: MediaStoreDependency,
    if_none_match: Annotated[str, Header()] = "",
) -> Response:
    """Stream a clip. Its ETag is its quoted sha256."""
    catalogue = await media_store.get_catalogue()
    asset = catalogue.assets_by_key.get(key.removesuffix(CLIP_SUFFIX))
    if asset is None:
        raise HTTPException(status.HTTP_404_NOT_FOUND, f"No published clip has the key {key!r}.")

    signature = await media_store.verify_file(asset)
    etag = f'"{asset.sha256}"'
    headers = {"ETag": etag, "Cache-Control": CLIP_CACHE_CONTROL}
    if matches_etag(if_none_match, etag):
        return Response(status_code=status.HTTP_304_NOT_MODIFIED, headers=headers)
    return ClipResponse(signature, headers)


def matches_etag(if_none_match: str, etag: str) -> bool:
    """Compare weakly, as HTTP requires for If-None-Match."""
    candidates = {candidate.strip().removeprefix("W/") for candidate in if_none_match.split(",")}
    return etag in candidates or "*" in candidates
