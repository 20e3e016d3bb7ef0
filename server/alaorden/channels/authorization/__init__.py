"""Connecting a channel: with a pasted token, or through the provider's authorisation flow."""
