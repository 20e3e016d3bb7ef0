"""Saved texts that staff insert in the composer."""
