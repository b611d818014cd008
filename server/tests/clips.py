"""Contents of the clips in the media_directory fixture."""

import hashlib
import random

# Larger than one read chunk, so that hashing and streaming both take several reads.
MOUNTAIN_CONTENT = random.Random(1).randbytes(600_000)
MOUNTAIN_SHA256 = hashlib.sha256(MOUNTAIN_CONTENT).hexdigest()
MOUNTAIN_ETAG = f'"{MOUNTAIN_SHA256}"'
MOUNTAIN_URL = "/media/mountain.mp4"

# The same size as MOUNTAIN_CONTENT, so that only the checksum tells them apart.
REPLACEMENT_CONTENT = MOUNTAIN_CONTENT[::-1]
REPLACEMENT_ETAG = f'"{hashlib.sha256(REPLACEMENT_CONTENT).hexdigest()}"'

TREE_CONTENT = b"tree clip"
