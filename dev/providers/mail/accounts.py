"""Fixed addresses and secrets of the fake mail provider."""

# The SMTP server accepts any user name with this password.
SMTP_PASSWORD = "clave-de-aplicacion"

DEMO_ADDRESS = "ventas@laespiga.example"
DEMO_FORWARDING_TOKEN = "laespiga"
