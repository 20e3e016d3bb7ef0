"""Subject lines and their reply and forward prefixes."""

import re

MAX_SUBJECT_LENGTH = 250

_REPLY_PREFIX = re.compile(r"re ?:", re.IGNORECASE)
_FORWARD_PREFIX = re.compile(r"(fwd?|rv) ?:", re.IGNORECASE)


def is_forward_subject(subject: str) -> bool:
    return _FORWARD_PREFIX.match(subject) is not None


def build_reply_subject(subject: str) -> str:
    return (
        subject if _REPLY_PREFIX.match(subject) else f"Re: {subject}"[:MAX_SUBJECT_LENGTH].strip()
    )
