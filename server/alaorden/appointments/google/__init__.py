"""Two-way synchronization with each member's Google Calendar."""
