"""A local chat-completions server with scripted replies."""

import json
import threading
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

NO_REPLY = object()


class ModelServer(ThreadingHTTPServer):
    """Answers with `replies` in order, and repeats the last one.

    A dict is sent as the message's JSON content, a str as its raw content, bytes as the whole
    body and an int as an error status. `NO_REPLY` leaves the request open.
    """

    def __init__(self):
        super().__init__(("127.0.0.1", 0), CompletionHandler)
        self.url = f"http://127.0.0.1:{self.server_port}/v1"
        self.replies = []
        self.requests = []
        self.closing = threading.Event()


class CompletionHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        replies, requests = self.server.replies, self.server.requests
        reply = replies[min(len(requests), len(replies) - 1)]
        requests.append({"path": self.path, "headers": self.headers, "body": body})
        if reply is NO_REPLY:
            self.server.closing.wait()
        elif isinstance(reply, int):
            self.send_error(reply)
        else:
            self.send_response(200)
            self.end_headers()
            self.wfile.write(reply if isinstance(reply, bytes) else build_completion(reply))

    def log_message(self, *args):
        pass


def build_completion(reply):
    content = reply if isinstance(reply, str) else json.dumps(reply)
    message = {"role": "assistant", "content": content}
    return json.dumps({"choices": [{"index": 0, "message": message}]}).encode()


@contextmanager
def run_model_server():
    with ModelServer() as server:
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.closing.set()
            server.shutdown()
