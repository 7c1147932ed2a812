import re

import pytest
from httpx2 import AsyncClient

from tests.support.accounts import BASE_URL
from tests.support.processes import run_app
from tests.support.sign_in import create_wrong_code


@pytest.fixture(scope="module")
async def store_client(settings):
    """A client of a server that has the settings of a published app."""
    values = {"apple_team_id": "TEAM123456", "android_certificate_fingerprints": ["AB:CD"]}
    async with run_app(settings.model_copy(update=values)) as transport:
        yield AsyncClient(transport=transport, base_url=BASE_URL)


@pytest.mark.parametrize("path", ["/", "/privacy", "/terms", "/contact", "/delete-account"])
async def test_every_local_link_of_a_page_resolves(client, path):
    linked_paths = set(re.findall('href="(/[^"]*)"', (await client.get(path)).raise_for_status().text))

    assert {(await client.get(linked_path)).status_code for linked_path in linked_paths} == {200}


async def test_a_page_without_a_form_sets_no_cookie(client):
    assert "Set-Cookie" not in (await client.get("/privacy")).headers


async def test_the_contact_page_links_to_the_configured_address(client):
    assert 'href="mailto:support@example.com"' in (await client.get("/contact")).text


async def test_an_unknown_path_gets_an_error_page(client):
    response = await client.get("/unknown")

    assert response.status_code == 404
    assert "There is no page at this address." in response.text


async def test_the_invite_page_opens_the_app(client, sam):
    invite = await sam.create_invite()

    assert f'href="formcue://invite/{invite["token"]}"' in (await client.get(invite["url"])).text


async def test_the_page_of_a_revoked_invite_says_that_it_has_expired(client, sam):
    invite = await sam.create_invite()
    await sam.delete(f"/invites/{invite['id']}")

    assert "This invite has expired." in (await client.get(invite["url"])).text


async def test_the_apple_association_covers_invite_links(store_client):
    response = await store_client.get("/.well-known/apple-app-site-association")

    expected_details = [{"appIDs": ["TEAM123456.app.formcue"], "components": [{"/": "/invite/*"}]}]
    assert response.json()["applinks"]["details"] == expected_details


async def test_the_android_association_names_the_certificate(store_client):
    [statement] = (await store_client.get("/.well-known/assetlinks.json")).json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "app.formcue",
        "sha256_cert_fingerprints": ["AB:CD"],
    }


async def test_the_deletion_page_deletes_the_account(client, sam):
    await client.confirm_email("/delete-account", sam.email, confirmation="on")

    assert (await sam.get("/me")).status_code == 401


async def test_the_deletion_page_needs_the_confirmation(client, sam):
    await client.confirm_email("/delete-account", sam.email)

    assert (await sam.get("/me")).status_code == 200


async def test_the_deletion_page_needs_the_correct_code(sign_in_flow, client, sam):
    wrong_code = create_wrong_code(await sign_in_flow.receive_code(sam.email))

    await client.submit_form("/delete-account/confirm", email=sam.email, code=wrong_code, confirmation="on")

    assert (await sam.get("/me")).status_code == 200


async def test_an_address_without_an_account_can_be_corrected_after_the_code(client):
    response = await client.confirm_email("/delete-account", "unknown@example.com", confirmation="on")

    assert "No Formcue account uses this email address." in response.text
    assert 'type="email"' in response.text
