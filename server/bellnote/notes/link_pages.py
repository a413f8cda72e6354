"""Public routes that take a share link from a messenger or browser into the app."""

from typing import Annotated, Any

from fastapi import APIRouter, Header
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader

from bellnote.adapters import AppAdapters
from bellnote.database import DatabaseSession
from bellnote.errors import NotFoundError
from bellnote.notes.sharing import find_shared_note

PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
}
PAGE_TEXTS = {
    "ko": {
        "app_name": "벨노트",
        "description": "친구가 노트를 공유했어요",
        "open": "벨노트에서 열기",
        "install": "노트를 읽으려면 휴대폰에 벨노트 앱이 있어야 해요.",
        "revoked": "더 이상 공유되지 않는 노트예요",
        "ask_again": "보낸 사람에게 새 링크를 부탁해 보세요.",
    },
    "en": {
        "app_name": "Bellnote",
        "description": "A note was shared with you",
        "open": "Open in Bellnote",
        "install": "You need the Bellnote app on your phone to read it.",
        "revoked": "This note is no longer shared",
        "ask_again": "Ask the sender for a new link.",
    },
}

router = APIRouter()
templates = Environment(loader=PackageLoader("bellnote.notes"), autoescape=True)


@router.get("/shared/{token}", response_class=HTMLResponse)
async def get_landing_page(
    token: str, session: DatabaseSession, accept_language: Annotated[str, Header()] = "ko"
) -> HTMLResponse:
    """Show the note's title and a link into the app. The content needs a sign-in."""
    note = await find_shared_note(session, token)
    language = "ko" if accept_language.startswith("ko") else "en"
    html = templates.get_template("shared_note.html").render(
        note=note, language=language, text=PAGE_TEXTS[language]
    )
    return HTMLResponse(html, status_code=200 if note else 404, headers=PAGE_HEADERS)


@router.get("/.well-known/apple-app-site-association")
async def get_apple_association(adapters: AppAdapters) -> dict[str, Any]:
    app_id = adapters.settings.ios_app_id
    if not app_id:
        raise NotFoundError("BELLNOTE_IOS_APP_ID is not set.")
    return {"applinks": {"details": [{"appIDs": [app_id], "components": [{"/": "/shared/*"}]}]}}


@router.get("/.well-known/assetlinks.json")
async def get_android_association(adapters: AppAdapters) -> list[dict[str, Any]]:
    package_name = adapters.settings.android_package_name
    fingerprints = adapters.settings.android_cert_fingerprints
    if not package_name or not fingerprints:
        raise NotFoundError(
            "BELLNOTE_ANDROID_PACKAGE_NAME or BELLNOTE_ANDROID_CERT_FINGERPRINTS is not set."
        )
    target = {
        "namespace": "android_app",
        "package_name": package_name,
        "sha256_cert_fingerprints": [value.strip() for value in fingerprints.split(",")],
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
