"""A Python client of the simulator's JSON API, for tests and benchmarks."""

from dataclasses import dataclass
from typing import Any

from alaorden.channels.types import ChannelKind
from dev.providers.accounts import JsonObject
from dev.providers.webhooks import http_client


def build_credentials(kind: ChannelKind, token: str) -> dict[str, str]:
    """Return the credentials that the server stores for a channel with `token`."""
    if kind is ChannelKind.TELEGRAM:
        return {"bot_token": token, "webhook_secret": "development-webhook-secret"}
    return {"access_token": token}


@dataclass(frozen=True)
class FakeAccount:
    """One business account at a fake provider. Field arguments use the API's camelCase names."""

    url: str
    kind: ChannelKind
    id: str
    token: str
    business_account_id: str
    app_secret: str

    @property
    def credentials(self) -> dict[str, str]:
        return build_credentials(self.kind, self.token)

    @property
    def settings(self) -> dict[str, str]:
        is_whatsapp = self.kind is ChannelKind.WHATSAPP
        return {"business_account_id": self.business_account_id} if is_whatsapp else {}

    def call_api(self, method: str, path: str = "", **options: Any) -> JsonObject:
        return dict(
            http_client.request(method, self.url + path, **options).raise_for_status().json()
        )

    def get_state(self) -> JsonObject:
        return self.call_api("GET")

    def send_as_customer(self, customer_id: str, text: str = "", **fields: str) -> JsonObject:
        """Return the recorded message, whose `payload` is the webhook body or Telegram update."""
        body = {"customerId": customer_id, "customerName": "Ana Rojas", "text": text, **fields}
        return self.call_api("POST", "/messages", json=body)

    def list_sent_messages(self) -> list[JsonObject]:
        return list(self.call_api("GET", "/messages", params={"direction": "out"})["items"])

    def add_fault(self, kind: str, count: int = 1, delay_seconds: float = 25) -> None:
        """`kind` is rate_limit, server_error, timeout or recipient_unavailable."""
        body = {"kind": kind, "count": count, "delaySeconds": delay_seconds}
        self.call_api("POST", "/faults", json=body)

    def revoke_token(self) -> str:
        """Invalidate `token` and return a valid one."""
        return str(self.call_api("POST", "/revoke")["token"])

    def set_templates(self, templates: list[JsonObject]) -> None:
        self.call_api("PUT", "/templates", json={"templates": templates})

    def review_template(self, name: str, status: str) -> None:
        self.call_api("POST", f"/templates/{name}/review", json={"status": status})


def create_fake_account(providers_url: str, kind: ChannelKind, **fields: object) -> FakeAccount:
    """Create an account that posts no status webhooks unless `autoDeliver=True`."""
    url = f"{providers_url}/simulator/accounts"
    body = {"kind": kind, "autoDeliver": False, **fields}
    account = http_client.post(url, json=body).raise_for_status().json()
    return FakeAccount(
        url=f"{url}/{account['id']}",
        kind=kind,
        id=account["id"],
        token=account["token"],
        business_account_id=account["businessAccountId"],
        app_secret=account["appSecret"],
    )
