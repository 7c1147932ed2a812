import asyncio
from contextlib import asynccontextmanager, suppress

from sqlalchemy import make_url


class TcpProxy:
    """Forwards a loopback port to a service, so that a test can cause an outage without stopping it."""

    def __init__(self, target_host, target_port):
        self._target = (target_host, target_port)
        self._writers = []
        self.port = 0

    async def start_listening(self):
        self._server = await asyncio.start_server(self._forward_connection, "127.0.0.1", self.port)
        self.port = self._server.sockets[0].getsockname()[1]

    def stop_listening(self):
        self._server.close()
        self.abort_connections()

    def abort_connections(self):
        while self._writers:
            self._writers.pop().transport.abort()

    @asynccontextmanager
    async def simulate_outage(self):
        """Aborts open connections and refuses new ones, as a crashed service does."""
        self.stop_listening()
        try:
            yield
        finally:
            await self.start_listening()

    def rewrite_url(self, url):
        return make_url(url).set(host="127.0.0.1", port=self.port).render_as_string(hide_password=False)

    async def _forward_connection(self, client_reader, client_writer):
        self._writers.append(client_writer)
        target_reader, target_writer = await asyncio.open_connection(*self._target)
        self._writers.append(target_writer)
        await asyncio.gather(
            copy_stream(client_reader, target_writer), copy_stream(target_reader, client_writer)
        )


async def copy_stream(reader, writer):
    with suppress(ConnectionError):
        while chunk := await reader.read(65536):
            writer.write(chunk)
            await writer.drain()
    writer.close()
