"""A Meta account that a token has been shown to control, and the check of a pasted app secret."""

from dataclasses import dataclass, field

from alaorden.api.errors import FieldError
from alaorden.channels.errors import PermanentError
from alaorden.channels.meta.graph import GraphClient
from alaorden.channels.meta.signature import compute_digest
from alaorden.channels.wire import WireModel


@dataclass(frozen=True)
class VerifiedAccount:
    id: str
    name: str
    access_token: str = field(repr=False)


def build_credentials(access_token: str, app_secret: str | None) -> dict[str, str]:
    return {"access_token": access_token} | ({"app_secret": app_secret} if app_secret else {})


def check_app_secret(client: GraphClient, app_secret: str) -> None:
    """Raise 422 unless the secret is that of the token's app, whose webhooks it must verify."""
    proof = compute_digest((client.access_token or "").encode(), app_secret)
    try:
        client.request("GET", "/me", WireModel, params={"appsecret_proof": proof})
    except PermanentError as error:
        raise FieldError("appSecret", "secret_rejected", str(error)) from error
