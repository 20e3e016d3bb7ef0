import shutil

import pytest
from flask import Flask, request

from alaorden.calls.speech.pcm import BYTES_PER_SECOND, encode_wav
from alaorden.channels.types import MediaKind
from alaorden.channels.updates import InboundMedia
from dev.providers.voice.recognizer import encode_utterance
from tests.support.factories import receive_message
from tests.support.jobs import run_jobs
from tests.support.servers import allocate_port, serve_in_thread


@pytest.fixture
def speech_requests(override_config):
    """The requests that a speech server with the voice `paisa` receives."""
    requests, server, port = [], Flask(__name__), allocate_port()

    @server.post("/v1/audio/speech")
    def create_speech():
        requests.append(request.json | {"authorization": request.headers["Authorization"]})
        return encode_wav(b"\1\1" * 800)

    url = f"http://127.0.0.1:{port}/v1"
    override_config(tts_base_url=url, tts_voices=["paisa"], tts_api_key="key")
    with serve_in_thread(server, port):
        yield requests


def receive_voice_note(channel, content):
    media = InboundMedia(kind=MediaKind.VOICE, content=content, mime_type="audio/wav")
    message = receive_message(channel, "", media=(media,))
    run_jobs()
    return message.attachments[0]


def test_built_in_voice_speaks_a_greeting_that_looks_like_an_option(api):
    response = api.get("/calls/voice-sample", query={"voice": "es-419", "greeting": "--version"})

    assert response.mimetype == "audio/wav"
    assert len(response.data) > 3 * BYTES_PER_SECOND


def test_speech_server_receives_the_openai_request(api, speech_requests):
    api.get("/calls/voice-sample", query={"voice": "paisa", "greeting": "Vale $2.000."})

    assert speech_requests[0] == {
        "model": "default",
        "voice": "paisa",
        "input": "Vale dos mil pesos.",
        "response_format": "wav",
        "authorization": "Bearer key",
    }


def test_speech_servers_voice_is_the_default(api, speech_requests):
    assert api.get("/calls/settings").json["voice"] == "paisa"


def test_unreachable_speech_server_is_reported(api, override_config):
    override_config(tts_base_url=f"http://127.0.0.1:{allocate_port()}", tts_voices=["paisa"])

    assert (
        api.get("/calls/voice-sample", query={"voice": "paisa"}).json["code"] == "voice_unavailable"
    )


def test_calls_are_unavailable_without_any_voice(api, monkeypatch):
    monkeypatch.setattr(shutil, "which", lambda name: None)

    assert not api.get("/calls/settings").json["isAvailable"]


def test_voice_note_is_transcribed(recognizer, whatsapp, sends):
    attachment = receive_voice_note(whatsapp, encode_wav(encode_utterance("tienen pandebono")))

    assert attachment.transcript == "tienen pandebono"


def test_unreadable_voice_note_gets_an_empty_transcript(recognizer, whatsapp, sends):
    assert receive_voice_note(whatsapp, b"not audio").transcript == ""


def test_voice_note_is_not_transcribed_without_a_recogniser(whatsapp, sends):
    assert receive_voice_note(whatsapp, encode_wav(encode_utterance("hola"))).transcript is None
