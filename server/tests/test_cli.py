from typer.testing import CliRunner

from app.cli import OPENAPI_PATH, cli


def test_publish_reports_a_new_version(engine, media_directory):
    result = CliRunner().invoke(cli, ["publish"])

    assert result.exit_code == 0
    assert result.stdout == "Media pack version 1 published (clips: 2).\n"


def test_publish_reports_an_unchanged_version(published_pack):
    result = CliRunner().invoke(cli, ["publish"])

    assert result.exit_code == 0
    assert result.stdout == "Media pack version 1 unchanged (clips: 2).\n"


def test_a_failed_publish_exits_with_the_cause(unreachable_database, media_directory):
    result = CliRunner().invoke(cli, ["publish"])

    assert result.exit_code == 1
    assert result.stderr == "Nothing was published. The database is unreachable.\n"


def test_openapi_reproduces_the_committed_document(unreachable_database, tmp_path):
    output_path = tmp_path / "openapi.json"

    CliRunner().invoke(cli, ["openapi", "--output-path", str(output_path)])

    assert output_path.read_text() == OPENAPI_PATH.read_text()
