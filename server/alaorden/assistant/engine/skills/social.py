"""Greetings, thanks and other messages that ask for no fact."""

from alaorden.assistant.engine.language.clauses import Clause
from alaorden.assistant.engine.language.cues import SOCIAL_CUES
from alaorden.assistant.engine.language.questions import REQUEST_CUES
from alaorden.assistant.engine.turn import Answer, Turn

MAX_INTERJECTION_WORDS = 5
_OBJECTION_CUES = (REQUEST_CUES - {"order", "book"}) | {"negation", "reservation"}
_CONVERSATIONAL_CUES = SOCIAL_CUES | {"affirmation", "negation", "acknowledgement", "help"}


def is_small_talk(turn: Turn, message: Clause) -> bool:
    """One word that means nothing to the business may accompany it, such as a person's name."""
    is_compliment = "thanks" in message.cues and not message.has_question_mark
    if is_compliment and all(term.is_generic for term in message.terms):
        return not message.cues & (REQUEST_CUES - {"stock", "question"})
    if message.cues & (REQUEST_CUES - {"question", "order", "details"}):
        return False
    if message.cues & REQUEST_CUES and "help" not in message.cues:
        return False
    if not message.cues & _CONVERSATIONAL_CUES:
        return not message.words
    # Without its accent, the "si" of a condition reads like a yes.
    is_sentence = message.has_verb or len(message.words) > MAX_INTERJECTION_WORDS
    if is_sentence and message.cues & _CONVERSATIONAL_CUES <= {"affirmation", "negation"}:
        return False
    subjects = [term for term in message.terms if not term.is_generic]
    is_follow_up = message.has_question_mark or "continuation" in message.cues
    if is_follow_up and message.terms and "help" not in message.cues:
        return False
    if any(turn.index.catalog.heads.has_documents(term) for term in message.terms):
        return False
    if any(term.concepts or term.word.number is not None for term in subjects):
        return False
    if any(map(turn.index.catalog.find_products, subjects)):
        return False
    return not subjects or (
        len(subjects) == 1 and not message.has_verb and "help" not in message.cues
    )


def answer_small_talk(turn: Turn, message: Clause) -> Answer:
    if "start_order" in message.cues:
        template_name = "ask_for_order"
    elif "help" in message.cues or ("greeting" in message.cues and "thanks" not in message.cues):
        template_name = "offer_help" if turn.state.has_greeted else "welcome"
    elif "thanks" in message.cues:
        template_name = "acknowledge_thanks"
    elif "farewell" in message.cues:
        template_name = "farewell"
    else:
        template_name = "acknowledge" if turn.state.has_greeted else "welcome"
    return Answer(turn.render(template_name, business=turn.index.business.name))


def is_confirmation(message: Clause) -> bool:
    """Return whether `message` says yes and adds no condition, change or question."""
    has_details = bool(message.time_reference.word_indexes) or any(
        not term.is_generic for term in message.terms
    )
    has_objection = message.cues & _OBJECTION_CUES
    is_plain = not (has_details or has_objection or message.has_question_mark)
    return is_plain and bool(message.cues & {"affirmation", "take_it"})


def is_refusal(message: Clause) -> bool:
    has_details = bool(message.time_reference.word_indexes) or any(
        not term.is_generic and "cancel" not in term.concepts for term in message.terms
    )
    return "negation" in message.cues and not has_details and not message.has_question_mark
