"""Conversations and the flow of inbound and outbound messages."""
