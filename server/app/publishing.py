"""Records the clips of the media directory as a pack version."""

import asyncio
import re
from dataclasses import dataclass
from pathlib import Path

from sqlalchemy import Engine
from sqlalchemy.exc import IntegrityError

from app.catalogue import find_latest_pack
from app.clip_files import compute_sha256, list_clip_paths
from app.database import open_session
from app.errors import MediaPackError
from app.models import CLIP_SUFFIX, MediaAsset, MediaPack
from app.schemas import KEY_PATTERN


@dataclass(frozen=True)
class PublishResult:
    version: int
    asset_count: int
    is_new_version: bool


def publish_pack(engine: Engine, media_directory: Path) -> PublishResult:
    """Insert a pack version in one transaction, unless the newest one has the same content."""
    assets = [build_asset(path) for path in list_clip_paths(media_directory)]
    if not assets:
        raise MediaPackError(f"Found no {CLIP_SUFFIX} files in MEDIA_DIRECTORY {media_directory}.")

    with open_session(engine) as session:
        latest_pack = find_latest_pack(session)
        if latest_pack and index_checksums(latest_pack.assets) == index_checksums(assets):
            return PublishResult(latest_pack.version, len(assets), is_new_version=False)

        version = latest_pack.version + 1 if latest_pack else 1
        session.add(MediaPack(version=version, assets=assets))
        try:
            session.commit()
        except IntegrityError as error:
            raise MediaPackError(f"Another process published version {version} first.") from error
        return PublishResult(version, len(assets), is_new_version=True)


def build_asset(path: Path) -> MediaAsset:
    key = path.stem
    if not re.fullmatch(KEY_PATTERN, key):
        raise MediaPackError(f"The key of {path.name} may contain only a-z, 0-9 and underscores.")
    if key == "manifest":
        raise MediaPackError(f"The key of {path.name} is reserved for /media/manifest.")
    size_bytes = path.stat().st_size
    if size_bytes == 0:
        raise MediaPackError(f"{path.name} is empty.")
    return MediaAsset(key=key, size_bytes=size_bytes, sha256=asyncio.run(compute_sha256(path)))


def index_checksums(assets: list[MediaAsset]) -> dict[str, str]:
    return {asset.key: asset.sha256 for asset in assets}
