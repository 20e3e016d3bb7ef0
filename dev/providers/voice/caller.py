"""Places a call as Asterisk does with server/deploy/asterisk/extensions.conf."""

import socket
import time
from contextlib import suppress
from threading import Event, Thread
from uuid import UUID

import httpx

from alaorden.calls.voice.audiosocket import FRAME_BYTES, HEADER, PacketType, encode_packet
from dev.providers.credentials import VOICE_DIALPLAN_TOKEN
from dev.providers.voice.recognizer import encode_utterance

DEMO_PHONE_NUMBER = "+576015550100"

_http_client = httpx.Client(
    headers={"Authorization": f"Bearer {VOICE_DIALPLAN_TOKEN}"}, timeout=60, trust_env=False
)


def register_call(api_url: str, dialed_number: str, caller_number: str) -> UUID:
    form = {"to": dialed_number, "from": caller_number}
    return UUID(_http_client.post(f"{api_url}/webhooks/calls", data=form).raise_for_status().text)


class FakeCaller:
    """`audio` is everything heard, and `sound_times` holds the arrival of each non-silent frame."""

    def __init__(self, api_url: str, voice_port: int, call_id: UUID) -> None:
        self.call_id = call_id
        self.audio = bytearray()
        self.sound_times: list[float] = []
        self.transfer_number: str | None = None
        self.dial_status = "ANSWER"
        self.ended = Event()
        self._call_url = f"{api_url}/webhooks/calls/{call_id}"
        self._has_hung_up = False
        self._socket = socket.create_connection(("127.0.0.1", voice_port))
        self._socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, True)
        self._socket.sendall(encode_packet(PacketType.UUID, call_id.bytes))
        Thread(target=self._run_dialplan, daemon=True).start()

    def say_text(self, text: str, *, is_complete: bool = True) -> None:
        pcm = encode_utterance(text, is_complete=is_complete)
        frames = [pcm[start : start + FRAME_BYTES] for start in range(0, len(pcm), FRAME_BYTES)]
        self._socket.sendall(b"".join(encode_packet(PacketType.AUDIO, frame) for frame in frames))

    def press_key(self, key: str) -> None:
        self._socket.sendall(encode_packet(PacketType.DTMF, key.encode()))

    def hang_up(self) -> None:
        self._has_hung_up = True
        with suppress(OSError):
            self._socket.shutdown(socket.SHUT_RDWR)

    def is_quiet_for(self, seconds: float) -> bool:
        return bool(self.sound_times) and time.monotonic() - self.sound_times[-1] > seconds

    def _run_dialplan(self) -> None:
        try:
            self._receive_audio()
            if not self._has_hung_up:
                self._transfer_call()
        finally:
            self.ended.set()

    def _receive_audio(self) -> None:
        with suppress(OSError), self._socket, self._socket.makefile("rb") as stream:
            while len(header := stream.read(HEADER.size)) == HEADER.size:
                frame = stream.read(HEADER.unpack(header)[1])
                self.audio += frame
                if any(frame):
                    self.sound_times.append(time.monotonic())

    def _transfer_call(self) -> None:
        response = _http_client.post(f"{self._call_url}/transfer")
        if response.is_success and response.text:
            self.transfer_number = response.text
            _http_client.post(f"{self._call_url}/dial-status", data={"status": self.dial_status})
