"""Cached access to the catalogue and to the files that it lists."""

import asyncio

from async_lru import alru_cache
from sqlalchemy import Engine

from app.catalogue import Catalogue, load_catalogue
from app.clip_files import FileSignature, compute_sha256, list_clip_paths, read_signature
from app.errors import MediaPackError
from app.models import MediaAsset
from app.settings import Settings

CHECKSUM_CACHE_SIZE = 4096


class MediaStore:
    def __init__(self, engine: Engine, settings: Settings) -> None:
        self._engine = engine
        self._media_directory = settings.media_directory
        # alru_cache shares one call between concurrent requests and does not cache exceptions.
        self.get_catalogue = alru_cache(ttl=settings.catalogue_cache_seconds)(self._load_catalogue)
        self._get_sha256 = alru_cache(maxsize=CHECKSUM_CACHE_SIZE)(self._hash_file)

    async def verify_file(self, asset: MediaAsset) -> FileSignature:
        """Return the signature of the asset's file, or raise unless it has the published sha256."""
        try:
            signature = read_signature(self._media_directory / asset.filename)
            sha256 = await self._get_sha256(signature)
        except OSError as error:
            raise MediaPackError(f"{asset.filename} cannot be read: {error.strerror}.") from error
        if sha256 != asset.sha256:
            raise MediaPackError(f"{asset.filename} has changed since it was published.")
        return signature

    async def find_mismatches(self) -> list[str]:
        """Describe each difference between the catalogue and the media directory."""
        catalogue = await self.get_catalogue()
        mismatches = [
            f"{path.name} is not published."
            for path in list_clip_paths(self._media_directory)
            if path.stem not in catalogue.assets_by_key
        ]
        for asset in catalogue.assets_by_key.values():
            try:
                await self.verify_file(asset)
            except MediaPackError as error:
                mismatches.append(str(error))
        return mismatches

    async def _load_catalogue(self) -> Catalogue:
        return await asyncio.to_thread(load_catalogue, self._engine)

    async def _hash_file(self, signature: FileSignature) -> str:
        """Take the whole signature as the cache key, so that a changed file is hashed again."""
        return await compute_sha256(signature.path)
