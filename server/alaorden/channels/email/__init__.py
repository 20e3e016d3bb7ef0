"""The email channel: mail arrives by forwarding and leaves through the business's SMTP server."""
