"""The signed link with which an email's recipient opts out (RFC 8058)."""

from uuid import UUID

from itsdangerous import BadData, URLSafeSerializer

from alaorden.config import get_config
from alaorden.contacts.models import Contact, ContactIdentity
from alaorden.database import db


def create_serializer() -> URLSafeSerializer:
    return URLSafeSerializer(get_config().secret_key, salt="unsubscribe")


def build_unsubscribe_url(identity: ContactIdentity) -> str | None:
    """Return None without `PUBLIC_URL`. The token names the identity, which survives a merge."""
    public_url = get_config().public_url
    token = create_serializer().dumps(identity.id.hex)
    return f"{public_url}/unsubscribe/{token}" if public_url else None


def build_unsubscribe_footer(business_name: str, unsubscribe_url: str | None) -> str:
    instruction = f"Para no recibir más promociones de {business_name}, responde BAJA"
    return (
        f"{instruction} o abre este enlace: {unsubscribe_url}" if unsubscribe_url else instruction
    )


def find_token_contact(token: str) -> Contact | None:
    try:
        identity_id = UUID(create_serializer().loads(token))
    except BadData:
        return None
    identity = db.session.get(ContactIdentity, identity_id)
    return identity.contact if identity else None
