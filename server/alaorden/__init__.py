"""Alaorden server: API, worker and voice process."""
