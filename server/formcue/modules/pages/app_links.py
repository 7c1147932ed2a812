"""The files that let iOS and Android open invite links in the app."""

from fastapi import APIRouter
from fastapi.responses import JSONResponse

from formcue.shared.dependencies import AppSettings

router = APIRouter(prefix="/.well-known")

APP_ID = "app.formcue"


@router.get("/apple-app-site-association")
async def get_apple_association(settings: AppSettings) -> JSONResponse:
    association = {"appIDs": [f"{settings.apple_team_id}.{APP_ID}"], "components": [{"/": "/invite/*"}]}
    return JSONResponse({"applinks": {"details": [association] if settings.apple_team_id else []}})


@router.get("/assetlinks.json")
async def get_android_association(settings: AppSettings) -> JSONResponse:
    fingerprints = settings.android_certificate_fingerprints
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": APP_ID,
            "sha256_cert_fingerprints": fingerprints,
        },
    }
    return JSONResponse([statement] if fingerprints else [])
