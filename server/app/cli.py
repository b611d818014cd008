"""Maintenance commands: `python -m app.cli --help`."""

import json
from pathlib import Path

import typer

from app.database import create_database_engine
from app.errors import MediaPackError
from app.main import create_app
from app.publishing import publish_pack
from app.settings import SERVER_DIRECTORY, Settings

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


@cli.command("publish")
def publish_media() -> None:
    """Publish the clips in MEDIA_DIRECTORY."""
    settings = Settings()
    engine = create_database_engine(settings.database_url)
    try:
        result = publish_pack(engine, settings.media_directory)
    except (MediaPackError, OSError) as error:
        typer.echo(f"Nothing was published. {error}", err=True)
        raise typer.Exit(code=1) from error
    finally:
        engine.dispose()
    outcome = "published" if result.is_new_version else "unchanged"
    typer.echo(f"Media pack version {result.version} {outcome} (clips: {result.asset_count}).")


@cli.command("openapi")
def write_openapi(output_path: Path = OPENAPI_PATH) -> None:
    """Write the OpenAPI document. Needs no database."""
    document = json.dumps(create_app().openapi(), indent=2)
    output_path.write_text(f"{document}\n", newline="\n")


if __name__ == "__main__":
    cli()
