"""HMAC-SHA256 with an app secret, as used by webhook signatures and `appsecret_proof`."""

import hmac

SIGNATURE_HEADER = "X-Hub-Signature-256"


def compute_digest(content: bytes, app_secret: str) -> str:
    return hmac.new(app_secret.encode(), content, "sha256").hexdigest()


def is_valid_signature(body: bytes, signature: str, app_secret: str) -> bool:
    expected = f"sha256={compute_digest(body, app_secret)}"
    return hmac.compare_digest(signature.encode(), expected.encode())
