"""The per-workspace event log and the WebSocket that streams it."""
