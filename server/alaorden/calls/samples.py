"""Lets the owner hear the opening of a call before saving a voice or a greeting."""

import httpx

from alaorden.api.errors import ConflictError
from alaorden.calls import prompts
from alaorden.calls.settings import require_known_voice
from alaorden.calls.speech.pcm import encode_wav
from alaorden.calls.speech.pronunciation import split_spoken_sentences
from alaorden.calls.speech.synthesis import synthesize_sentence
from alaorden.config import get_config
from alaorden.media.errors import UnreadableMediaError


def create_voice_sample(voice: str, greeting: str, business_name: str) -> bytes:
    """Return a WAV file with the sound quality of a call."""
    require_known_voice(voice)
    text = f"{greeting or prompts.DEFAULT_GREETING}\n{prompts.build_disclosure(business_name)}"
    try:
        parts = [
            synthesize_sentence(get_config(), voice, item) for item in split_spoken_sentences(text)
        ]
    except (httpx.HTTPError, UnreadableMediaError) as error:
        raise ConflictError("voice_unavailable", f"Voice {voice} produced no audio") from error
    return encode_wav(b"".join(parts))
