"""Emails a password reset code."""

import secrets
from uuid import UUID

from werkzeug.security import generate_password_hash

from alaorden.accounts.models import PasswordReset
from alaorden.accounts.registration import find_user
from alaorden.channels.email.operator_mail import send_operator_email
from alaorden.config import get_config
from alaorden.database import db
from alaorden.jobs.queue import QueueName, define_job

RESET_CODE_LENGTH = 8
RESET_CODE_MINUTES = 15
RESET_SUBJECT = "Tu código para cambiar la contraseña de Alaorden"
RESET_BODY = """Hola:

Este es tu código para crear una nueva contraseña en Alaorden:

{code}

Vence en {minutes} minutos. No lo compartas con nadie.

Si no lo pediste, ignora este correo: tu contraseña sigue igual.
"""


@define_job(queue=QueueName.EMAIL)
def send_reset_code(reset_id: UUID) -> None:
    """Generate the code here, so that it is never stored or logged as a job argument."""
    reset = db.session.get(PasswordReset, reset_id)
    if reset is None or find_user(reset.email) is None:
        return
    code = f"{secrets.randbelow(10**RESET_CODE_LENGTH):0{RESET_CODE_LENGTH}d}"
    email, reset.code_hash = reset.email, generate_password_hash(code)
    # Committed first, so that the code works as soon as the email arrives.
    db.session.commit()
    body = RESET_BODY.format(code=code, minutes=RESET_CODE_MINUTES)
    send_operator_email(get_config(), to_address=email, subject=RESET_SUBJECT, body=body)
