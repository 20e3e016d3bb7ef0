"""Measures the assistant's default engine on labelled conversations."""
