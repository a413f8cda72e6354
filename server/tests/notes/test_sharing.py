import asyncio

import pytest
from httpx import AsyncClient
from sqlalchemy.ext.asyncio import AsyncSession

from bellnote.adapters import Adapters
from bellnote.config import Settings
from bellnote.notes.errors import NoteNotSharedError
from bellnote.notes.models import Note
from bellnote.notes.sharing import save_copy
from bellnote.users.models import User
from tests.notes.factories import save_note


async def share_note(client: AsyncClient, note: Note) -> str:
    return (await client.put(f"/notes/{note.id}/share")).json()["token"]


@pytest.fixture
async def token(student_client: AsyncClient, note: Note) -> str:
    return await share_note(student_client, note)


async def test_link_is_an_address_on_the_server(
    student_client: AsyncClient, note: Note, token: str, settings: Settings
) -> None:
    body = (await student_client.get(f"/notes/{note.id}")).json()

    assert body["shareUrl"] == f"{settings.public_url}/shared/{token}"


async def test_concurrent_sharing_creates_one_link(student_client: AsyncClient, note: Note) -> None:
    tokens = await asyncio.gather(*(share_note(student_client, note) for _ in range(3)))

    assert len(set(tokens)) == 1


async def test_shared_note_has_its_content_and_nothing_about_its_owner(
    other_student_client: AsyncClient, token: str
) -> None:
    body = (await other_student_client.get(f"/shared-notes/{token}")).json()

    assert set(body) == {"subject", "unit", "title", "sections", "libraryNoteId"}
    assert set(body["sections"][0]) == {"id", "heading", "body", "tables", "flow", "examPoints"}


async def test_shared_note_needs_a_sign_in(client: AsyncClient, token: str) -> None:
    assert (await client.get(f"/shared-notes/{token}")).status_code == 401


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("PUT", "/copy")])
async def test_revoked_link_is_no_longer_shared(
    student_client: AsyncClient,
    other_student_client: AsyncClient,
    note: Note,
    token: str,
    method: str,
    suffix: str,
) -> None:
    await student_client.delete(f"/notes/{note.id}/share")

    response = await other_student_client.request(method, f"/shared-notes/{token}{suffix}")

    assert response.status_code == 404
    assert response.json()["message"] == "This note is no longer shared"


async def test_sharing_again_does_not_restore_a_revoked_link(
    student_client: AsyncClient, note: Note, token: str
) -> None:
    await student_client.delete(f"/notes/{note.id}/share")

    assert await share_note(student_client, note) != token


async def test_saved_copy_outlives_the_original(
    student_client: AsyncClient, other_student_client: AsyncClient, note: Note, token: str
) -> None:
    copy = (await other_student_client.put(f"/shared-notes/{token}/copy")).json()

    await student_client.delete(f"/notes/{note.id}")

    body = (await other_student_client.get(f"/notes/{copy['id']}")).json()
    assert [section["body"] for section in body["sections"]] == [
        section.body for section in note.sections
    ]


async def test_saved_copy_has_no_pages_and_its_own_topics(
    student_client: AsyncClient,
    other_student_client: AsyncClient,
    session: AsyncSession,
    student: User,
) -> None:
    note = await save_note(session, student, section_fields={"source_pages": [1]})
    token = await share_note(student_client, note)

    copy = (await other_student_client.put(f"/shared-notes/{token}/copy")).json()

    body = (await other_student_client.get(f"/notes/{copy['id']}")).json()
    assert (body["uploadId"], body["sections"][0]["sourcePages"]) == (None, [])
    assert body["sections"][0]["standardCodes"] != note.sections[0].standard_codes
    assert list(body["standardStatements"].values()) == ["Respiration"]


async def test_concurrent_saves_create_one_copy(
    other_student_client: AsyncClient, token: str
) -> None:
    responses = await asyncio.gather(
        *(other_student_client.put(f"/shared-notes/{token}/copy") for _ in range(3))
    )

    shared_note = (await other_student_client.get(f"/shared-notes/{token}")).json()
    assert {response.json()["id"] for response in responses} == {shared_note["libraryNoteId"]}


async def test_note_deleted_during_a_save_is_no_longer_shared(
    student_client: AsyncClient,
    session: AsyncSession,
    adapters: Adapters,
    other_student: User,
    note: Note,
) -> None:
    await student_client.delete(f"/notes/{note.id}")

    with pytest.raises(NoteNotSharedError):
        await save_copy(session, adapters, note, other_student.id)


async def test_owner_who_saves_their_own_link_gets_the_original(
    student_client: AsyncClient, note: Note, token: str
) -> None:
    response = await student_client.put(f"/shared-notes/{token}/copy")

    assert response.json()["id"] == str(note.id)


async def test_landing_page_links_to_the_app_without_the_content(
    client: AsyncClient, token: str
) -> None:
    html = (await client.get(f"/shared/{token}")).text

    assert f'href="bellnote://shared/{token}"' in html
    assert "Glycolysis" not in html


async def test_landing_page_escapes_the_title(
    client: AsyncClient, student_client: AsyncClient, session: AsyncSession, student: User
) -> None:
    note = await save_note(session, student, title='"><script>')

    html = (await client.get(f"/shared/{await share_note(student_client, note)}")).text

    assert "<script>" not in html
    assert "&#34;&gt;&lt;script&gt;" in html


@pytest.mark.parametrize("unknown_token", ["0" * 32, "%00", "short"])
async def test_landing_page_of_an_unknown_link_says_it_is_not_shared(
    client: AsyncClient, unknown_token: str
) -> None:
    response = await client.get(f"/shared/{unknown_token}", headers={"Accept-Language": "en-US"})

    assert response.status_code == 404
    assert "This note is no longer shared" in response.text


async def test_apple_association_names_the_app_and_the_share_path(
    client: AsyncClient, settings: Settings
) -> None:
    settings.ios_app_id = "TEAM123456.app.bellnote"

    body = (await client.get("/.well-known/apple-app-site-association")).json()

    assert body["applinks"]["details"] == [
        {"appIDs": ["TEAM123456.app.bellnote"], "components": [{"/": "/shared/*"}]}
    ]


async def test_android_association_lists_each_fingerprint(
    client: AsyncClient, settings: Settings
) -> None:
    settings.android_package_name = "app.bellnote"
    settings.android_cert_fingerprints = "AA:01, BB:02"

    [statement] = (await client.get("/.well-known/assetlinks.json")).json()

    assert statement["target"]["sha256_cert_fingerprints"] == ["AA:01", "BB:02"]


@pytest.mark.parametrize("file_name", ["apple-app-site-association", "assetlinks.json"])
async def test_association_file_is_absent_until_configured(
    client: AsyncClient, file_name: str
) -> None:
    assert (await client.get(f"/.well-known/{file_name}")).status_code == 404
