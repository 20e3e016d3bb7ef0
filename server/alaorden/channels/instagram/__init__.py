"""Instagram direct messages, through Instagram Login."""
