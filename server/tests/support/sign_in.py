from tests.support.accounts import Account


class SignInFlow:
    """Sends the app's sign-in requests, and reads codes from the mail sink."""

    def __init__(self, transport, client, mail_sink):
        self._transport = transport
        self._client = client
        self._mail_sink = mail_sink

    async def request_code(self, email, **values):
        return await self._client.post("/api/v1/auth/codes", json={"email": email, **values})

    async def receive_code(self, email):
        (await self.request_code(email)).raise_for_status()
        return self._mail_sink.get_code(email)

    async def submit_code(self, email, code):
        return await self._client.post("/api/v1/auth/sessions", json={"email": email, "code": code})

    async def verify_email(self, email):
        return await self.submit_code(email, await self.receive_code(email))

    async def receive_signup_token(self, email):
        return (await self.verify_email(email)).json()["details"]["signupToken"]

    async def submit_signup(self, signup_token, display_name):
        body = {"signupToken": signup_token, "displayName": display_name}
        return await self._client.post("/api/v1/auth/accounts", json=body)

    async def create_account(self, email, display_name):
        response = await self.submit_signup(await self.receive_signup_token(email), display_name)
        session = response.raise_for_status().json()
        return Account(self._transport, session["profile"]["id"], email, session["token"])


def create_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"
