import re
import secrets

STORAGE_ID_PATTERN = re.compile(r"[0-9a-f]{32}")


def create_storage_id() -> str:
    return secrets.token_hex(16)


def is_storage_id(value: str) -> bool:
    return STORAGE_ID_PATTERN.fullmatch(value) is not None
