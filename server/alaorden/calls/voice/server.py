"""Accepts AudioSocket connections."""

import asyncio
import logging
import signal
from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from flask import Flask

from alaorden.calls.voice.audiosocket import PacketType, read_packet
from alaorden.calls.voice.listening import Listener
from alaorden.calls.voice.playback import Player
from alaorden.calls.voice.session import CallSession
from alaorden.config import Config

IDENTIFICATION_TIMEOUT_SECONDS = 5
SYNTHESIS_THREAD_COUNT = 32
UUID_BYTES = 16

logger = logging.getLogger(__name__)


async def serve_calls(app: Flask, config: Config, stop_event: asyncio.Event) -> None:
    """Answer calls until `stop_event` is set. Calls that remain are then handed to a person."""
    call_tasks: set[asyncio.Task[None]] = set()

    def start_call(reader: asyncio.StreamReader, writer: asyncio.StreamWriter) -> None:
        task = asyncio.create_task(_handle_connection(app, config, reader, writer))
        call_tasks.add(task)
        task.add_done_callback(call_tasks.discard)

    asyncio.get_running_loop().set_default_executor(ThreadPoolExecutor(SYNTHESIS_THREAD_COUNT))
    server = await asyncio.start_server(start_call, config.voice_host, config.voice_port)
    await stop_event.wait()
    server.close()
    for task in call_tasks:
        task.cancel()
    await asyncio.gather(*call_tasks, return_exceptions=True)


def run_voice_server(app: Flask, config: Config) -> None:
    async def serve_until_signal() -> None:
        stop_event = asyncio.Event()
        for signal_number in (signal.SIGINT, signal.SIGTERM):
            asyncio.get_running_loop().add_signal_handler(signal_number, stop_event.set)
        await serve_calls(app, config, stop_event)

    asyncio.run(serve_until_signal())


async def _handle_connection(
    app: Flask, config: Config, reader: asyncio.StreamReader, writer: asyncio.StreamWriter
) -> None:
    try:
        async with asyncio.timeout(IDENTIFICATION_TIMEOUT_SECONDS):
            packet_type, payload = await read_packet(reader)
        if packet_type == PacketType.UUID and len(payload) == UUID_BYTES:
            call_id = UUID(bytes=payload)
            await CallSession(app, config, call_id, Listener(reader), Player(writer)).run_call()
    except Exception:
        logger.exception("A call ended with an error")
    finally:
        # Closing without a hang-up packet lets the dialplan continue to the transfer.
        writer.close()
