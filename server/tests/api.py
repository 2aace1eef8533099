"""Requests that several test modules send."""

from dataclasses import dataclass, replace
from uuid import UUID

from tests.builders import build_credentials

IMAGE_CONTENT = bytes(range(100))
TOPIC = "Baroque painters"


@dataclass
class SignedInAccount:
    id: UUID
    credentials: dict
    token: str

    @property
    def email(self):
        return self.credentials["email"]

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}


def sign_up(client, credentials):
    return client.post("/auth/signup", json=credentials)


def sign_in(client, credentials):
    return client.post("/auth/signin", json=credentials)


def sign_out(client, account):
    return client.post("/auth/signout", headers=account.headers)


def refresh_session(client, account):
    return client.post("/auth/refresh", headers=account.headers)


def request_reset(client, email):
    return client.post("/auth/reset", json={"email": email})


def create_test_account(client, email):
    credentials = build_credentials(email)
    body = sign_up(client, credentials).raise_for_status().json()
    return SignedInAccount(UUID(body["account"]["id"]), credentials, body["token"])


def create_second_session(client, account):
    return replace(account, token=sign_in(client, account.credentials).json()["token"])


def get_vault(client, account):
    return client.get("/vault", headers=account.headers)


def create_vault(client, account, vault):
    return client.post("/vault", json=vault, headers=account.headers)


def replace_vault(client, account, vault):
    return client.put("/vault", json=vault, headers=account.headers)


def push_changes(client, account, since=0, **rows):
    """Push valid rows and return the response's cursor."""
    response = client.post("/sync/push", json={"since": since, **rows}, headers=account.headers)
    return response.raise_for_status().json()["cursor"]


def pull_changes(client, account, since=0):
    response = client.get("/sync/pull", params={"since": since}, headers=account.headers)
    return response.raise_for_status().json()


def upload_image(client, account, image_id, content=IMAGE_CONTENT):
    return client.put(f"/images/{image_id}", files={"file": content}, headers=account.headers)


def download_image(client, account, image_id):
    return client.get(f"/images/{image_id}", headers=account.headers)


def generate_cards(client, account, **overrides):
    body = {"topic": TOPIC, "count": 5, **overrides}
    return client.post("/ai/generate", json=body, headers=account.headers)
