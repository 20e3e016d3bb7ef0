"""Writing, answering, forwarding and displaying the messages of email conversations."""
