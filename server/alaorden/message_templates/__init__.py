"""WhatsApp message templates: their local copy, creation and rendering."""
