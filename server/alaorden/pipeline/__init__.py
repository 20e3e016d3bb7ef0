"""Sales stages, deals and the forecast."""
