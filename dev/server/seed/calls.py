"""The bakery's phone line and one call of each outcome."""

from datetime import timedelta

from alaorden.calls import prompts
from alaorden.calls.dialplan import register_call
from alaorden.calls.models import CallOutcome, Speaker, TranscriptLine
from alaorden.calls.settings import update_settings
from alaorden.clock import get_now
from dev.providers.voice.caller import DEMO_PHONE_NUMBER
from dev.server.seed.demo import Demo

SEED_ORDER = 60
SECONDS_PER_LINE = 9
# The caller, the call's age, its outcome, and what each side said in turn after the greeting.
CALLS = (
    (
        "Laura Gómez",
        timedelta(minutes=35),
        CallOutcome.APPOINTMENT,
        (
            "buenas quiero una cita para probar las tortas",
            "Para mañana tengo 9:00 a. m., 12:00 p. m. o 3:00 p. m. ¿Cuál te sirve?",
            "a las tres de la tarde",
            "Tengo libre mañana a las 3:00 p. m. ¿Te agendo la cita?",
            "sí por favor",
            "¡Listo! Tu cita quedó para mañana a las 3:00 p. m. ¡Nos vemos!",
        ),
    ),
    (None, timedelta(hours=2), CallOutcome.MISSED, ()),
    (
        "Marcela Pardo",
        timedelta(days=1),
        CallOutcome.RESOLVED,
        ("a cómo el pandebono", "Con gusto: tenemos Pandebono a $2.800."),
    ),
    (
        "Carlos Ospina",
        timedelta(days=2),
        CallOutcome.TRANSFERRED,
        ("necesito hablar con un asesor", prompts.TRANSFER),
    ),
)


def seed(demo: Demo) -> None:
    update_settings(
        demo.owner, {"phone_number": DEMO_PHONE_NUMBER, "transfer_number": "3105550001"}
    )
    opening = f"{prompts.DEFAULT_GREETING}\n{prompts.build_disclosure(demo.workspace.name)}"
    for name, age, outcome, lines in CALLS:
        phone = demo.contacts[name].phone if name else None
        call = register_call(DEMO_PHONE_NUMBER, phone or "3205550177")
        call.outcome, call.needs_person = outcome, outcome is CallOutcome.TRANSFERRED
        call.duration_sec = (len(lines) + 1) * SECONDS_PER_LINE
        call.created_at = call.answered_at = get_now() - age
        call.ended_at = call.created_at + timedelta(seconds=call.duration_sec)
        call.transcript = [
            TranscriptLine(
                speaker=Speaker.CALLER if index % 2 else Speaker.ASSISTANT,
                text=text,
                offset_sec=index * SECONDS_PER_LINE,
            )
            for index, text in enumerate([opening, *lines])
        ]
