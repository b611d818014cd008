"""The catalogue: the newest published pack, indexed by asset key."""

from dataclasses import dataclass

from sqlalchemy import Engine, inspect
from sqlmodel import Session, desc, select

from app.database import open_session
from app.errors import MediaPackError
from app.models import MediaAsset, MediaPack


@dataclass(frozen=True)
class Catalogue:
    version: int
    assets_by_key: dict[str, MediaAsset]


def find_latest_pack(session: Session) -> MediaPack | None:
    if not inspect(session.connection()).has_table(MediaPack.__tablename__):
        raise MediaPackError("The database is not migrated. Run `alembic upgrade head`.")
    return session.exec(select(MediaPack).order_by(desc(MediaPack.version)).limit(1)).first()


def load_catalogue(engine: Engine) -> Catalogue:
    with open_session(engine) as session:
        pack = find_latest_pack(session)
        if pack is None:
            raise MediaPackError("No media pack is published. Run `python -m app.cli publish`.")
        # Sorting in Python keeps the order independent of the database's collation.
        assets = sorted(pack.assets, key=lambda asset: asset.key)
        return Catalogue(pack.version, {asset.key: asset for asset in assets})
