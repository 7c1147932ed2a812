import asyncio
import re
from contextlib import asynccontextmanager
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP


class MailSink:
    """An aiosmtpd handler that stores each message."""

    def __init__(self):
        self.port = None
        self.reset_state()

    def reset_state(self):
        self.messages = []
        self.recipient_reply = "250 OK"

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def get_code(self, email):
        latest_message = [message for message in self.messages if message["To"] == email][-1]
        return re.search(r"[0-9]{6}", latest_message["Subject"]).group()


@asynccontextmanager
async def run_mail_sink():
    sink = MailSink()
    loop = asyncio.get_running_loop()
    async with await loop.create_server(lambda: SMTP(sink, hostname="localhost"), "127.0.0.1", 0) as server:
        sink.port = server.sockets[0].getsockname()[1]
        yield sink
