"""Connections to messaging providers, with one adapter per channel kind."""
