"""Background work: queued jobs, periodic ticks and long-running services."""
