"""Synthesises speech with espeak-ng, or with a server on the OpenAI speech protocol."""

import shutil
import subprocess
from functools import cache, lru_cache
from io import BytesIO

import httpx

from alaorden.calls.speech.pcm import decode_pcm, resample_wav
from alaorden.config import Config

ESPEAK_VOICES = ("es-419+f3", "es-419")
ESPEAK_WORDS_PER_MINUTE = 160
SYNTHESIS_TIMEOUT_SECONDS = 10
CACHED_SENTENCE_COUNT = 512


def list_voices(config: Config) -> list[str]:
    """Return the speech server's voices, then espeak-ng's. The first is the default."""
    server_voices = config.tts_voices if config.tts_base_url else []
    return [*server_voices, *(ESPEAK_VOICES if shutil.which("espeak-ng") else ())]


def synthesize_sentence(config: Config, voice: str, sentence: str) -> bytes:
    if voice in ESPEAK_VOICES:
        return _run_espeak(voice, sentence)
    url = f"{config.tts_base_url}/audio/speech"
    return _request_speech(url, config.tts_api_key, config.tts_model, voice, sentence)


@lru_cache(CACHED_SENTENCE_COUNT)
def _run_espeak(voice: str, sentence: str) -> bytes:
    # The text goes through standard input, so that none of it can be read as an option.
    result = subprocess.run(
        ["espeak-ng", "-v", voice, "-s", str(ESPEAK_WORDS_PER_MINUTE), "-b", "1", "--stdout"],
        input=sentence.encode(),
        capture_output=True,
        check=True,
        timeout=SYNTHESIS_TIMEOUT_SECONDS,
    )
    return resample_wav(result.stdout)


@cache
def _get_http_client() -> httpx.Client:
    return httpx.Client(timeout=SYNTHESIS_TIMEOUT_SECONDS)


@lru_cache(CACHED_SENTENCE_COUNT)
def _request_speech(url: str, api_key: str | None, model: str, voice: str, sentence: str) -> bytes:
    response = _get_http_client().post(
        url,
        headers={"Authorization": f"Bearer {api_key}"} if api_key else None,
        json={"model": model, "voice": voice, "input": sentence, "response_format": "wav"},
    )
    return decode_pcm(BytesIO(response.raise_for_status().content))
