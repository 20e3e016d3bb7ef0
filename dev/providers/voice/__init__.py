"""A fake Asterisk with its caller, a fake Vosk server and a page to place a call."""

from dev.providers.voice.routes import blueprint

__all__ = ["blueprint"]
