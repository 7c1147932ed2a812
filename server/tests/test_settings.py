from pathlib import Path

import pytest
from pydantic import ValidationError

from formcue.config.settings import Settings
from tests.support.processes import run_module

DOCUMENTATION_PATH = Path(__file__).parents[2] / "docs" / "server.md"


@pytest.mark.parametrize(
    "arguments",
    [
        ["uvicorn", "--factory", "formcue.main:create_app", "--port=0"],
        ["celery", "--app=formcue.jobs.worker", "worker"],
    ],
    ids=["api", "worker"],
)
def test_a_process_refuses_to_start_without_the_secret_key(setting_values, arguments):
    result = run_module(arguments, setting_values | {"secret_key": ""})

    assert result.returncode != 0
    assert "secret_key\n  Field required" in result.stderr


@pytest.mark.parametrize(
    ("values", "expected_message"),
    [
        ({"secret_key": "x" * 31}, "secret_key"),
        ({"smtp_username": "formcue"}, "SMTP_USERNAME and SMTP_PASSWORD must be set together"),
        ({"code_requests_per_client": "often"}, "code_requests_per_client"),
    ],
)
def test_an_invalid_setting_is_named(setting_values, values, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        Settings(**setting_values | values)


def test_an_error_does_not_print_a_secret(setting_values):
    with pytest.raises(ValidationError) as error:
        Settings(**setting_values | {"secret_key": "short-secret"})

    assert "short-secret" not in str(error.value)


def test_every_setting_is_documented():
    documentation = DOCUMENTATION_PATH.read_text()

    assert [name for name in Settings.model_fields if f"`{name.upper()}`" not in documentation] == []
