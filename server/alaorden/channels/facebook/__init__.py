"""Messenger conversations of a Facebook Page."""
