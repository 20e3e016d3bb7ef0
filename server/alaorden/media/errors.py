class UnreadableMediaError(Exception):
    """The content is corrupt, in an unsupported format, or exceeds a decoding limit."""
