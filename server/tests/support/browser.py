import re

from httpx2 import AsyncClient

from tests.support.accounts import BASE_URL


class Browser(AsyncClient):
    """A client of the web pages that keeps cookies and submits forms with their CSRF token."""

    def __init__(self, transport, mail_sink):
        super().__init__(transport=transport, base_url=BASE_URL)
        self._mail_sink = mail_sink

    async def read_csrf_token(self, page_path):
        return re.search(r'name="csrf_token" value="(\w+)"', (await self.get(page_path)).text).group(1)

    async def submit_form(self, path, **fields):
        page_path = "/console/sign-in" if path.startswith("/console") else "/delete-account"
        return await self.post(path, data={"csrf_token": await self.read_csrf_token(page_path), **fields})

    async def confirm_email(self, path, email, **fields):
        """Completes both steps of the code form at path."""
        (await self.submit_form(path, email=email)).raise_for_status()
        code = self._mail_sink.get_code(email)
        return await self.submit_form(f"{path}/confirm", email=email, code=code, **fields)

    async def suspend_account(self, account):
        return await self.submit_form(f"/console/accounts/{account.id}/suspend")

    async def reinstate_account(self, account):
        return await self.submit_form(f"/console/accounts/{account.id}/reinstate")
