"""No input causes a server error, and each refusal has the documented shape."""

import pytest
from hypothesis import HealthCheck, Phase, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from hypothesis_jsonschema import from_schema

from formcue.main import MAX_BODY_BYTES
from formcue.shared.errors import ErrorRead
from tests.support.accounts import get_error
from tests.support.routes import OPENAPI_DOCUMENT, OPERATIONS, create_body, create_parameters, send_request

EXTREME_VALUES = [
    "",
    "a\x00b",
    "\ud800",
    "a\r\nb",
    "x" * 10_000,
    "9" * 5000,
    -1,
    2**31,
    10**30,
    float("nan"),
    "0001-01-01",
    "9999-12-31",
    None,
    {"\ud800": []},
]
MALFORMED_BODIES = [b"", b"{", b"\xff\xfe\xfd", b"null", b"[" * 50_000, b"9" * 50_000]
JSON_OPERATIONS = [name for name, operation in OPERATIONS.items() if operation.json_body_schema]
PARAMETER_OPERATIONS = [name for name, operation in OPERATIONS.items() if operation.parameters]


@pytest.fixture
async def valid_parameters(friend, challenge_id):
    return create_parameters(friend.id, await friend.create_invite(), challenge_id)


def assert_no_server_error(response):
    assert response.status_code < 500, f"{response.request.url} with {response.request.content[:200]}"
    if response.is_error:
        assert ErrorRead.model_validate_json(response.content).status == response.status_code


def replace_each_field(body, value):
    """Yields a copy of body for each field at any depth, with that field set to value."""
    for name, field in body.items():
        yield body | {name: value}
        if isinstance(field, list):
            yield from (body | {name: [item]} for item in replace_each_field(field[0], value))


def create_strategy(schema):
    formats = {"uuid": st.uuids().map(str)}
    return from_schema(schema | {"components": OPENAPI_DOCUMENT["components"]}, custom_formats=formats)


@pytest.fixture
def request_strategy(operation_id):
    operation = OPERATIONS[operation_id]
    strategies = {
        parameter["name"]: create_strategy(parameter["schema"]) for parameter in operation.parameters
    }
    body_strategy = create_strategy(operation.json_body_schema) if operation.json_body_schema else st.binary()
    return st.tuples(st.fixed_dictionaries({}, optional=strategies), body_strategy)


@pytest.mark.parametrize("operation_id", JSON_OPERATIONS + PARAMETER_OPERATIONS)
@hypothesis_settings(
    max_examples=15,
    deadline=None,
    derandomize=True,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
@given(data=st.data())
async def test_generated_requests_cause_no_server_error(
    sam, valid_parameters, request_strategy, operation_id, data
):
    generated_parameters, body = data.draw(request_strategy)

    assert_no_server_error(
        await send_request(sam, operation_id, valid_parameters | generated_parameters, body)
    )


@pytest.mark.parametrize("operation_id", PARAMETER_OPERATIONS)
async def test_extreme_parameters_cause_no_server_error(sam, valid_parameters, operation_id):
    body = create_body(operation_id, valid_parameters["user_id"])

    for parameter in OPERATIONS[operation_id].parameters:
        for value in EXTREME_VALUES:
            changed_parameters = valid_parameters | {parameter["name"]: str(value)}
            assert_no_server_error(await send_request(sam, operation_id, changed_parameters, body))


@pytest.mark.parametrize("operation_id", JSON_OPERATIONS)
async def test_extreme_fields_cause_no_server_error(sam, valid_parameters, operation_id):
    for value in EXTREME_VALUES:
        for body in replace_each_field(create_body(operation_id, valid_parameters["user_id"]), value):
            assert_no_server_error(await send_request(sam, operation_id, valid_parameters, body))


@pytest.mark.parametrize("operation_id", JSON_OPERATIONS)
async def test_a_malformed_body_is_a_validation_error(sam, operation_id):
    responses = [await send_request(sam, operation_id, {}, body) for body in MALFORMED_BODIES]

    assert {response.json()["code"] for response in responses} == {"validation_error"}


@pytest.mark.parametrize("operation_id", JSON_OPERATIONS)
async def test_an_oversized_body_is_refused(sam, operation_id):
    response = await send_request(sam, operation_id, {}, bytes(MAX_BODY_BYTES + 1))

    assert get_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize("form_path", ["/delete-account", "/console/sign-in"])
@pytest.mark.parametrize("step_path", ["", "/confirm"])
async def test_extreme_form_fields_are_refused(client, form_path, step_path):
    responses = [
        await client.submit_form(form_path + step_path, email=value, code=value, confirmation="on")
        for value in ("", "a\x00@example.com", "a\r\n@example.com", "x" * 10_000, "x" * MAX_BODY_BYTES)
    ]

    assert [response.status_code for response in responses] == [422, 422, 422, 422, 413]


async def test_an_unknown_api_path_is_not_found(sam):
    assert get_error(await sam.get("/unknown")) == (404, "not_found")


async def test_an_unsupported_method_is_refused_with_the_allowed_one(sam):
    response = await sam.delete("/totals")

    assert (get_error(response), response.headers["Allow"]) == ((405, "method_not_allowed"), "PUT")
