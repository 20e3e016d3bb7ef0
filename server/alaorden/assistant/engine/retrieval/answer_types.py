"""Which kinds of question a text can answer: a price question needs a text that has a price."""

import re

from alaorden.assistant.engine.language.text import fold_text

_NUMBER = (
    r"(?:\d+|una?|dos|tres|cuatro|cinco|seis|siete|ocho|nueve|diez|doce|quince|veinte|treinta"
    r"|media)"
)
_PERIOD = r"(?:min(?:uto)?s?|h|horas?|dias?|noches?|semanas?|mes(?:es)?|años?|sesion(?:es)?)\b"
_DURATION = (
    rf"(?<!cada )\b{_NUMBER} ?{_PERIOD}|mismo dia|dia (?:habil )?siguiente|otro dia|inmediat"
    r"|de por vida|al instante|hora y media"
)
_CLOCK_TIME = r"\d:\d\d|\d ?[ap]\.? ?m\b|\blas? \d|mediodia|noche|24 horas|la (?:mañana|tarde)"
_CALENDAR = (
    r"lunes|martes|miercoles|jueves|viernes|sabado|domingo|festivo|enero|febrero|marzo|abril"
    r"|mayo\b|junio|julio|agosto|septiembre|octubre|noviembre|diciembre|\bcada\b|\bdiari|todos los"
    r"|\bantes\b|\bdespues\b|apenas|\bcuando\b|primeros|\bal (?:recibir|final|terminar|momento)"
)
_PATTERNS = {
    "price": (
        r"\$ ?\d|\d ?%|\d mil\b|\d\.\d00\b(?! ?[km])|pesos|gratis|gratuit"
        r"|sin (?:ningun )?(?:costo|recargo|cobr)"
        r"|no (?:se |te |le )?(?:cobra|tiene (?:ningun )?(?:costo|recargo)|cuesta|paga)|incluid"
        r"|cortesia|por cuenta de|la mitad|mismo precio"
    ),
    "duration": _DURATION,
    "clock_time": _CLOCK_TIME,
    "when": f"{_DURATION}|{_CLOCK_TIME}|{_CALENDAR}",
    "frequency": r"\bcada\b|\bveces\b|\bvez\b|diari|semanal|quincenal|mensual|anual|todos los",
    "count": rf"\b(?!una?\b){_NUMBER}\b|\d|docena|ilimitad|sin limite",
    "origin": r"importad|nacional|colombian|propi[ao]|\bviene|\btrae|\btraid",
    "contact_number": r"\d(?:[ -]?\d){6}",
}
_COMPILED_PATTERNS = {cue: re.compile(pattern) for cue, pattern in _PATTERNS.items()}
_PROPER_NAME = re.compile(r"(?<=[a-záéíóú,.] )[A-ZÁÉÍÓÚ][a-záéíóúñ]+|\b[Ll][ao]s? (?:hace|dicta)")


def find_answer_types(text: str) -> frozenset[str]:
    """Return the members of `ANSWER_TYPE_CUES` that `text` can answer."""
    folded = fold_text(text)
    types = {cue for cue, pattern in _COMPILED_PATTERNS.items() if pattern.search(folded)}
    return frozenset(types | {"person", "origin"} if _PROPER_NAME.search(text) else types)
