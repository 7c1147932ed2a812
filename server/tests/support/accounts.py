import asyncio
import hashlib
from uuid import uuid4

from httpx2 import AsyncClient

from formcue.shared.clock import get_utc_date

BASE_URL = "https://formcue.example.com"


def get_error(response):
    return response.status_code, response.json()["code"]


async def run_concurrently(create_request, request_count=50):
    """Returns the results of create_request(index) for request_count indexes."""
    return await asyncio.gather(*map(create_request, range(request_count)))


def create_backup_headers(content, base_revision):
    sha256 = hashlib.sha256(content).hexdigest()
    return {"X-Backup-Base-Revision": str(base_revision), "X-Backup-Sha256": sha256}


def create_total(**values):
    return {"deviceId": "phone", "date": str(get_utc_date()), "reps": 0, "minutes": 0, "calories": 0} | values


def list_ranks(leaderboard):
    return [(entry["rank"], entry["user"]["displayName"], entry["value"]) for entry in leaderboard["items"]]


class Account(AsyncClient):
    """An API client that is signed in. A method that does not return the response raises if it fails."""

    def __init__(self, transport, user_id, email, token):
        self.id = str(user_id)
        self.email = email
        self.token = token
        self.auth_headers = {"Authorization": f"Bearer {token}"}
        super().__init__(transport=transport, base_url=f"{BASE_URL}/api/v1", headers=self.auth_headers)

    async def get_json(self, path, **parameters):
        return (await self.get(path, params=parameters or None)).raise_for_status().json()

    async def list_items(self, path, **parameters):
        return (await self.get_json(path, **parameters))["items"]

    async def list_names(self, path):
        return [item["displayName"] for item in await self.list_items(path)]

    async def list_granted_days(self):
        return [grant["days"] for grant in (await self.get_json("/me"))["inviteGrants"]]

    async def set_visibility(self, is_visible):
        (await self.put("/me/visibility", json={"isVisible": is_visible})).raise_for_status()

    async def delete_account(self):
        (await self.delete("/me")).raise_for_status()

    async def create_invite(self):
        return (await self.post("/invites")).raise_for_status().json()

    async def accept_invite(self, invite):
        return await self.post(f"/invite-links/{invite['token']}/accept")

    async def add_friend(self, other):
        (await other.accept_invite(await self.create_invite())).raise_for_status()

    async def block_user(self, other):
        (await self.put(f"/blocks/{other.id}")).raise_for_status()

    async def send_cheer(self, recipient, cheer_id=None):
        return await self.post("/cheers", json={"id": str(cheer_id or uuid4()), "recipientId": recipient.id})

    async def send_report(self, target, **values):
        body = {"id": str(uuid4()), "targetUserId": target.id, "reason": "spam"} | values
        return await self.post("/reports", json=body)

    async def upload_total(self, **values):
        (await self.put("/totals", json={"items": [create_total(**values)]})).raise_for_status()

    async def get_leaderboard(self, scope="everyone", period="week", metric="reps", **parameters):
        return await self.get_json("/leaderboard", scope=scope, period=period, metric=metric, **parameters)

    async def join_challenge(self, challenge_id):
        (await self.put(f"/challenges/{challenge_id}/participation")).raise_for_status()

    async def upload_backup(self, content, base_revision=0):
        headers = create_backup_headers(content, base_revision)
        return await self.put("/backup", content=content, headers=headers)
