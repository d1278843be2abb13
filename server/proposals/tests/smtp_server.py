"""A real SMTP server on localhost that accepts, refuses or hangs."""

import asyncio
import email
import email.policy
import socket
import threading

from aiosmtpd.controller import Controller


class LocalSmtpServer:
    def __init__(self):
        self.messages = []
        self.raw_messages = []
        self.recipient_replies = {}
        self.data_reply = None
        self.should_disconnect_after_data = False
        # While it is clear, the server stores each message but withholds its reply.
        self.may_confirm = threading.Event()
        self.may_confirm.set()
        self.has_message = threading.Event()
        self.port = find_free_port()
        self.controller = Controller(self, hostname="127.0.0.1", port=self.port, ready_timeout=30)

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


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]
