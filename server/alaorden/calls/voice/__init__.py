"""The voice process, which talks to Asterisk over AudioSocket."""
