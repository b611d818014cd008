"""Database tables. Rows are only inserted, so a reader never sees a partly updated pack."""

from sqlmodel import BigInteger, Field, Relationship, SQLModel

CLIP_SUFFIX = ".mp4"


class MediaAsset(SQLModel, table=True):
    __tablename__ = "media_asset"

    pack_version: int | None = Field(
        default=None, primary_key=True, foreign_key="media_pack.version"
    )
    key: str = Field(primary_key=True)
    size_bytes: int = Field(sa_type=BigInteger)
    sha256: str = Field(max_length=64)

    @property
    def filename(self) -> str:
        return f"{self.key}{CLIP_SUFFIX}"


class MediaPack(SQLModel, table=True):
    __tablename__ = "media_pack"

    version: int = Field(primary_key=True, sa_column_kwargs={"autoincrement": False})
    assets: list[MediaAsset] = Relationship()
