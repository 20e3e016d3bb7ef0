"""The optional self-hosted language model, behind an OpenAI-compatible API."""
