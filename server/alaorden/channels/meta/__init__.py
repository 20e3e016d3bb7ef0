"""Code that the WhatsApp, Facebook and Instagram channels share."""
