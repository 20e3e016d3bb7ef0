"""The assistant: what it is taught, and how it answers customers."""
