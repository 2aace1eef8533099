"""A local HTTP server with the response format of the chat completions API."""

import json
from contextlib import contextmanager
from dataclasses import dataclass
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread

from tests.support import TIMEOUT_SECONDS


@dataclass
class StubReply:
    body: str
    status_code: int = 200


def build_plaintext_cards(count):
    return [{"front": f"Question {index}", "back": f"Answer {index}"} for index in range(count)]


def build_completion_reply(content, finish_reason="stop", refusal=None):
    message = {"role": "assistant", "content": content, "refusal": refusal}
    choice = {"index": 0, "message": message, "logprobs": None, "finish_reason": finish_reason}
    completion = {
        "id": "chatcmpl-1",
        "object": "chat.completion",
        "created": 1_800_000_000,
        "model": "test-model",
        "choices": [choice],
    }
    return StubReply(json.dumps(completion))


def build_cards_reply(cards, finish_reason="stop"):
    return build_completion_reply(json.dumps({"cards": cards}), finish_reason)


def build_error_reply(status_code, message):
    error = {"message": message, "type": "api_error", "param": None, "code": None}
    return StubReply(json.dumps({"error": error}), status_code)


class CompletionHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        stub = self.server
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        stub.requests.append({"path": self.path, "headers": self.headers, "body": body})
        stub.request_received.set()
        stub.reply_allowed.wait(TIMEOUT_SECONDS)

        reply = stub.replies.pop(0) if len(stub.replies) > 1 else stub.replies[0]
        if reply is None:
            return
        self.send_response_only(reply.status_code)
        self.send_header("Content-Type", "application/json")
        self.send_header("Retry-After-Ms", "1")
        self.end_headers()
        self.wfile.write(reply.body.encode())


class ModelStub(ThreadingHTTPServer):
    request_queue_size = 64

    def __init__(self):
        super().__init__(("127.0.0.1", 0), CompletionHandler)
        self.base_url = f"http://127.0.0.1:{self.server_port}/v1"
        self.requests = []
        # Sent in order, and the last one repeats. None closes the connection without a response.
        self.replies = [build_cards_reply(build_plaintext_cards(5))]
        self.request_received = Event()
        self.reply_allowed = Event()
        self.reply_allowed.set()


@contextmanager
def serve_model_stub():
    with ModelStub() as stub:
        Thread(target=stub.serve_forever, kwargs={"poll_interval": 0.005}).start()
        try:
            yield stub
        finally:
            stub.reply_allowed.set()
            stub.shutdown()
