"""Decides which skill answers a question. A skill answers only if it accounts for every term."""
