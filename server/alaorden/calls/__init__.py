"""Phone calls that the assistant answers, their log and their settings."""
