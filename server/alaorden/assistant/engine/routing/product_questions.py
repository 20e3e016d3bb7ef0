"""Tells a question that a product's data answers from one that only mentions a product."""

from alaorden.assistant.engine.language.questions import ANSWER_TYPE_CUES, Question
from alaorden.assistant.engine.retrieval.passage_scoring import PassageMatch
from alaorden.assistant.engine.retrieval.product_matching import Mention
from alaorden.assistant.engine.skills.branches import BRANCH_CUES
from alaorden.assistant.engine.skills.product_references import resolve_products
from alaorden.assistant.engine.skills.products import PRODUCT_CUES, answer_products
from alaorden.assistant.engine.turn import Answer, Turn


def route_products(
    turn: Turn, question: Question, cues: frozenset[str], passages: list[PassageMatch]
) -> Answer | None:
    mentions = resolve_products(turn, question) if _is_product_question(question, cues) else []
    if not mentions or (passages and _prefers_passage(question, cues, mentions, passages[0])):
        return None
    if "service_charge" in cues and not _names_service(turn, question, mentions):
        return None
    return answer_products(turn, cues, mentions)


def _is_product_question(question: Question, cues: frozenset[str]) -> bool:
    asks_about_use = bool(cues & {"how", "permission"}) and not cues & (PRODUCT_CUES - {"stock"})
    # "Tengo 16, ¿me puedo hacer el láser?" asks about a condition, which stock does not answer.
    asks_eligibility = "eligibility" in cues and "price" not in cues and _states_condition(question)
    # "¿Cuánto vale abrir un carro?" is not about opening hours.
    asks_about_branch = bool(cues & BRANCH_CUES) and "price" not in cues
    if asks_about_use or asks_eligibility or asks_about_branch or "haggling" in cues:
        return False
    is_bare_name = not question.clause.has_verb and not cues & {"question", "hypothesis"}
    return is_bare_name or bool(cues & (PRODUCT_CUES | ANSWER_TYPE_CUES))


def _names_service(turn: Turn, question: Question, mentions: list[Mention]) -> bool:
    """Tell "Instalación de aire" from "Aire 12000 BTU" in "¿cuánto por poner el aire?"."""
    verbs = [term for term in question.clause.terms if term.word.is_infinitive]
    services = {index for term in verbs for index in turn.index.catalog.find_products(term)}
    return all(services.issuperset(mention.candidates) for mention in mentions)


def _states_condition(question: Question) -> bool:
    return "explanation" in question.cues or any(
        term.concepts or not term.is_generic for term in question.context_terms
    )


def _prefers_passage(
    question: Question, cues: frozenset[str], mentions: list[Mention], match: PassageMatch
) -> bool:
    """When both fit, the passage wins if the products were named only loosely."""
    if cues & (ANSWER_TYPE_CUES - {"price"}):
        # A bare "¿y cuánto dura?" goes first to the description of the product under discussion.
        return match.is_same_question or bool(question.subject_terms)
    if "service_charge" in cues:
        return True
    if match.has_miss:
        return False
    is_ambiguous = any(len(mention.candidates) > 1 for mention in mentions)
    names_head = any(mention.names_head for mention in mentions)
    is_only_described = not names_head and all(mention.uses_description for mention in mentions)
    if "price" in cues:
        return is_only_described
    # "Quiero un computador, ¿ustedes lo arman?" is not yet an order.
    if cues >= {"order", "question"}:
        return True
    if match.is_same_question:
        return is_ambiguous or not names_head
    if len(question.subject_terms) > 1:
        return is_ambiguous
    return is_only_described or (is_ambiguous and not names_head)
