"""Scripted conversations that run before the assistant."""
