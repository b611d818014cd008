"""Response bodies. The app's API types are generated from these through openapi.json."""

from typing import Literal

from pydantic import BaseModel, Field

KEY_PATTERN = r"^[a-z0-9_]+$"


class ManifestAsset(BaseModel):
    key: str = Field(pattern=KEY_PATTERN, examples=["warrior_2_left_hold"])
    bytes: int = Field(gt=0, description="File size.")
    sha256: str = Field(pattern=r"^[0-9a-f]{64}$", description="Hex digest of the file.")
    url: str = Field(
        description="Download path on this server.", examples=["/media/warrior_2_left_hold.mp4"]
    )


class Manifest(BaseModel):
    version: int = Field(gt=0, description="Increases when a clip is added, changed or removed.")
    assets: list[ManifestAsset]


class Health(BaseModel):
    status: Literal["ok"]


class ErrorResponse(BaseModel):
    detail: str = Field(description="The cause of the error.")
