"""Conventions of the HTTP API: blueprints, schemas, errors and paging."""
