"""A real SMTP server on localhost that accepts, refuses or hangs."""

import asyncio
import email
import email.policy
import threading

from aiosmtpd.controller import Controller


class EphemeralPortController(Controller):
    """Binds port 0: a port that is chosen before it is bound can be taken by another process."""

    def __init__(self, handler, **smtp_options):
        super().__init__(handler, hostname="127.0.0.1", port=0, ready_timeout=30, **smtp_options)

    def _trigger_server(self):
        self.port = self.server.sockets[0].getsockname()[1]
        super()._trigger_server()


class LocalSmtpServer:
    def __init__(self, **smtp_options):
        self.messages = []
        self.raw_messages = []
        self.recipient_replies = {}
        self.data_reply = None
        self.should_disconnect_after_data = False
        # While it is clear, the server stores each message but withholds its reply.
        self.may_confirm = threading.Event()
        self.may_confirm.set()
        self.has_message = threading.Event()
        self.controller = EphemeralPortController(self, **smtp_options)

    @property
    def port(self):
        return self.controller.port

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if address in self.recipient_replies:
            return self.recipient_replies[address]
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.data_reply:
            return self.data_reply
        self.raw_messages.append(envelope.content)
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        self.has_message.set()
        if self.should_disconnect_after_data:
            server.transport.abort()
        await asyncio.to_thread(self.may_confirm.wait)
        return "250 OK"

    def start(self):
        self.controller.start()

    def stop(self):
        self.may_confirm.set()
        self.controller.stop()
