"""Health checks, logging and metrics for the operator."""
