"""Clip files on disk."""

import hashlib
from pathlib import Path
from typing import NamedTuple

import aiofiles

from app.models import CLIP_SUFFIX

READ_CHUNK_BYTES = 256 * 1024


class FileSignature(NamedTuple):
    """Identifies one state of a file: any write or replacement gives another signature."""

    path: Path
    inode: int
    size_bytes: int
    # Unlike mtime, ctime also changes when a copy preserves timestamps (cp -p, rsync -t).
    ctime_ns: int


def read_signature(path: Path) -> FileSignature:
    stat_result = path.stat()
    return FileSignature(path, stat_result.st_ino, stat_result.st_size, stat_result.st_ctime_ns)


def list_clip_paths(media_directory: Path) -> list[Path]:
    """Return the clips in media_directory, without hidden files such as macOS's ._name.mp4."""
    return sorted(media_directory.glob(f"[!.]*{CLIP_SUFFIX}"))


async def compute_sha256(path: Path) -> str:
    digest = hashlib.sha256()
    async with aiofiles.open(path, "rb") as file:
        while chunk := await file.read(READ_CHUNK_BYTES):
            digest.update(chunk)
    return digest.hexdigest()
