"""Encryption at rest for provider credentials."""

import json

from cryptography.fernet import Fernet
from sqlalchemy import Dialect, LargeBinary, TypeDecorator

from alaorden.config import get_config


class EncryptedJson(TypeDecorator[dict[str, str]]):
    """A column that stores a string dictionary encrypted with `ENCRYPTION_KEY`."""

    impl = LargeBinary
    cache_ok = True

    def process_bind_param(self, value: dict[str, str] | None, dialect: Dialect) -> bytes | None:
        if value is None:
            return None
        return Fernet(get_config().encryption_key).encrypt(json.dumps(value).encode())

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> dict[str, str] | None:
        if value is None:
            return None
        decrypted: dict[str, str] = json.loads(Fernet(get_config().encryption_key).decrypt(value))
        return decrypted
