"""Runs the production server processes against the fake providers, with sample data."""
