"""Runs one call: listens, takes turns with the caller and speaks."""

import asyncio
import logging
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from threading import Lock
from typing import TypeVar
from uuid import UUID

from flask import Flask

from alaorden.calls.dialogue import CallDialogue, Opening, Turn
from alaorden.calls.models import MAX_CALL_DURATION
from alaorden.calls.speech.pronunciation import split_spoken_sentences
from alaorden.calls.speech.recognition import Recognition
from alaorden.calls.speech.synthesis import synthesize_sentence
from alaorden.calls.voice.listening import CallerEvent, KeyPress, Listener, RecognizerFailure
from alaorden.calls.voice.playback import Player
from alaorden.config import Config
from alaorden.database import db

SILENCE_TIMEOUT_SECONDS = 7.0
# Steps are bound by the GIL, so more threads would only open more database connections.
STEP_THREAD_COUNT = 4

ResultT = TypeVar("ResultT")

logger = logging.getLogger(__name__)
_step_executor = ThreadPoolExecutor(STEP_THREAD_COUNT)


class CallSession:
    def __init__(
        self, app: Flask, config: Config, call_id: UUID, listener: Listener, player: Player
    ) -> None:
        self._app = app
        self._config = config
        self._dialogue = CallDialogue(call_id)
        self._listener = listener
        self._player = player
        # A step that a hang-up interrupts keeps running, and `end_call` must wait for it.
        self._step_lock = Lock()

    async def run_call(self) -> None:
        opening = await self._run_step(self._dialogue.answer_call)
        if opening is None:
            logger.warning("Refused call %s, which is not registered", self._dialogue.call_id)
            return
        has_failed = True
        try:
            async with asyncio.timeout(MAX_CALL_DURATION.total_seconds()):
                await self._run_until_either_side_ends(opening)
            has_failed = False
        finally:
            await self._run_step(lambda: self._dialogue.end_call(has_failed))

    async def _run_until_either_side_ends(self, opening: Opening) -> None:
        async with asyncio.TaskGroup() as group:
            call_tasks = [
                group.create_task(self._listener.read_until_hangup()),
                group.create_task(self._player.stream_frames()),
                group.create_task(self._run_dialogue(opening)),
            ]
            recognition = group.create_task(self._listener.recognize_speech(self._config.vosk_url))
            await asyncio.wait(call_tasks, return_when=asyncio.FIRST_COMPLETED)
            for task in [*call_tasks, recognition]:
                task.cancel()

    async def _run_dialogue(self, opening: Opening) -> None:
        self._player.enqueue_audio(opening.recording)
        await asyncio.gather(
            self._speak_text(opening.voice, opening.text),
            self._run_step(self._dialogue.preload_business),
        )
        self._listener.accepts_speech = True
        self._dialogue.understands_speech = self._listener.is_recognizing
        turn = await self._run_step(self._dialogue.offer_help)
        while not turn.ends_call:
            event = await self._speak_until_interrupted(opening.voice, turn.text)
            turn = await self._take_turn(event)
        await self._speak_text(opening.voice, turn.text)

    async def _speak_text(self, voice: str, text: str) -> None:
        """The first sentence plays while the others are synthesised."""
        for sentence in split_spoken_sentences(text):
            pcm = await asyncio.to_thread(synthesize_sentence, self._config, voice, sentence)
            self._player.enqueue_audio(pcm)
        await self._player.wait_until_played()

    async def _speak_until_interrupted(self, voice: str, text: str) -> CallerEvent | None:
        async with asyncio.TaskGroup() as group:
            speaking = group.create_task(self._speak_text(voice, text))
            interruption = group.create_task(self._listener.events.get())
            await asyncio.wait([speaking, interruption], return_when=asyncio.FIRST_COMPLETED)
            speaking.cancel()
            interruption.cancel()
        self._player.discard_audio()
        return None if interruption.cancelled() else interruption.result()

    async def _take_turn(self, event: CallerEvent | None) -> Turn:
        dialogue = self._dialogue
        match await self._wait_for_complete_input(event):
            case KeyPress(key):
                return await self._run_step(lambda: dialogue.handle_key(key))
            case Recognition(text):
                return await self._run_step(lambda: dialogue.handle_speech(text))
            case RecognizerFailure():
                return await self._run_step(dialogue.switch_to_keypad)
            case _:
                return await self._run_step(dialogue.handle_silence)

    async def _wait_for_complete_input(self, event: CallerEvent | None) -> CallerEvent | None:
        """Skip the partial results of an utterance. Return None if the caller stays silent."""
        while event is None or (isinstance(event, Recognition) and not event.is_final):
            try:
                async with asyncio.timeout(SILENCE_TIMEOUT_SECONDS):
                    event = await self._listener.events.get()
            except TimeoutError:
                return None
        return event

    async def _run_step(self, step: Callable[[], ResultT]) -> ResultT:
        def run_and_commit() -> ResultT:
            with self._step_lock, self._app.app_context():
                result = step()
                db.session.commit()
                return result

        return await asyncio.get_running_loop().run_in_executor(_step_executor, run_and_commit)
