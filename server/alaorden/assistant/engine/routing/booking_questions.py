"""Recognises requests to book, move or cancel an appointment."""

from alaorden.assistant.engine.language.clauses import join_clauses
from alaorden.assistant.engine.language.questions import Question
from alaorden.assistant.engine.retrieval.mentions import find_mentions
from alaorden.assistant.engine.retrieval.passage_scoring import PassageMatch
from alaorden.assistant.engine.retrieval.product_ranking import Hints
from alaorden.assistant.engine.skills.booking import BOOKING_CUES, list_other_terms, start_booking
from alaorden.assistant.engine.skills.products import answer_products
from alaorden.assistant.engine.turn import NO_ANSWER, Answer, Turn

_BOOKING_POLICY_CUES = frozenset({"price", "duration", "obligation", "hypothesis"})


def is_booking_request(turn: Turn, question: Question, passages: list[PassageMatch]) -> bool:
    """Tell "quiero una cita" from "¿hay que pedir cita?"."""
    if question.cues.isdisjoint(BOOKING_CUES) or question.cues & _BOOKING_POLICY_CUES:
        return False
    if not passages:
        return True
    is_general = bool(question.cues & {"how", "permission"}) or passages[0].is_same_question
    has_day = bool(question.clause.time_reference.days)
    return turn.scheduler is not None and (has_day or not is_general)


def route_booking(turn: Turn, question: Question) -> Answer:
    catalog = turn.index.catalog
    service_terms = list_other_terms(turn, question.clause)
    mentions = find_mentions(catalog, service_terms, Hints(question.context_terms, []))
    is_new_booking = question.cues & BOOKING_CUES == {"book"}
    # A request for something that the business may not offer goes to a person.
    if is_new_booking and service_terms and not mentions:
        return NO_ANSWER
    indexes = [mention.candidates[0] for mention in mentions if len(mention.candidates) == 1]
    services = [catalog.entries[index].product for index in indexes]
    if not all(service.in_stock for service in services):
        return answer_products(turn, frozenset({"stock"}), mentions) or NO_ANSWER
    turn.state.order = None
    message = join_clauses([question.clause, *question.context], turn.today)
    return start_booking(turn, message, ", ".join(service.name for service in services) or None)
