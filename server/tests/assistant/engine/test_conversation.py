import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from alaorden.assistant.engine.language.lexicon import load_lexicon
from alaorden.assistant.engine.pipeline import MAX_MESSAGE_LENGTH
from alaorden.assistant.engine.types import AddressForm, HandoffReason, Tone, ToneStyle

FRAGMENTS = [
    *("cita", "torta", "pandebono", "cancelar mi cita", "mañana", "a las", "el", "de", "y", "sin"),
    *("sí", "no", "precio", "deme", "otra", "la segunda", "chapinero", "abren", "0", "3", "99:99"),
    *("1/2", "31/2", "9" * 20, "mil", "media", "libra", "docena", "x", "$", "?", ",", "\n", "👍"),
]
MESSAGES = st.text(max_size=40) | st.lists(st.sampled_from(FRAGMENTS), max_size=7).map(" ".join)


@pytest.mark.parametrize(
    ("tone", "expected_text"),
    [
        (Tone(AddressForm.TU), "Cuéntame, ¿en qué te puedo ayudar?"),
        (Tone(AddressForm.USTED), "Cuénteme, ¿en qué le puedo ayudar?"),
        (Tone(AddressForm.VOS), "Contame, ¿en qué te puedo ayudar?"),
        (Tone(AddressForm.USTED, ToneStyle.FORMAL), "¿En qué podemos ayudarle?"),
    ],
)
def test_reply_follows_the_tone(ask, tone, expected_text):
    assert expected_text in ask("hola", "una pregunta", tone=tone).text


@pytest.mark.parametrize("text", ["quiubo pues", "Buenas, doña Marta", "mil gracias sumercé", "🙏"])
def test_small_talk_is_not_handed_off(ask, text):
    assert ask(text).handoff_reason is None


@pytest.mark.parametrize("text", ["¿eres un bot?", "¿estoy hablando con una persona?"])
def test_assistant_says_that_it_is_automated(ask, text):
    assert "asistente automático" in ask(text).text


@pytest.mark.parametrize(
    ("text", "expected_reason"),
    [
        ("un ASESÓR, por favor", HandoffReason.KEYWORD),
        ("no quiero hablar con una máquina", HandoffReason.HUMAN_REQUESTED),
        ("la torta que me mandaron llegó dañada", HandoffReason.COMPLAINT),
        ("llevo dos horas esperando el domicilio", HandoffReason.COMPLAINT),
        ("mi hijo comió y no puede respirar", HandoffReason.URGENT),
        ("ya le consigné, ¿cuándo sale?", HandoffReason.LOW_CONFIDENCE),
        ("pandebono " * MAX_MESSAGE_LENGTH, HandoffReason.LOW_CONFIDENCE),
    ],
    ids=lambda value: value[:30],
)
def test_handoff_has_its_reason(ask, text, expected_reason):
    assert ask(text).handoff_reason is expected_reason


def test_keyword_matches_only_whole_words(ask):
    assert ask("precio del pandebono", handoff_keywords=("pan",)).handoff_reason is None


def test_every_concept_relation_names_a_concept():
    concepts = load_lexicon().concepts
    targets = {name for c in concepts.values() for name in c.satisfied_by | c.satisfies | c.sold_as}

    assert targets - concepts.keys() == set()


@settings(deadline=None, suppress_health_check=list(HealthCheck))
@given(st.lists(MESSAGES, min_size=1, max_size=4))
def test_any_conversation_gets_a_reply(ask, texts):
    assert ask(*texts).text
