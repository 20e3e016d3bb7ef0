"""Decides which skill answers a question. A skill answers only if it accounts for every term."""

from alaorden.assistant.engine.language.clauses import create_clause, join_clauses
from alaorden.assistant.engine.language.questions import ANSWER_TYPE_CUES, Question, is_request
from alaorden.assistant.engine.retrieval.mentions import find_mentions
from alaorden.assistant.engine.retrieval.passage_scoring import PassageMatch
from alaorden.assistant.engine.retrieval.product_matching import Mention
from alaorden.assistant.engine.retrieval.product_ranking import Hints
from alaorden.assistant.engine.skills.booking import BOOKING_CUES, start_booking
from alaorden.assistant.engine.skills.branches import (
    BRANCH_CUES,
    answer_branches,
    find_named_branches,
    list_unexplained_terms,
)
from alaorden.assistant.engine.skills.product_references import resolve_products
from alaorden.assistant.engine.skills.products import (
    PRODUCT_CUES,
    answer_catalog,
    answer_products,
)
from alaorden.assistant.engine.turn import NO_ANSWER, Answer, Turn

MAX_TOPIC_LENGTH = 300


def answer_question(turn: Turn, question: Question) -> Answer:
    if "identity" in question.cues:
        return Answer(turn.render("identity", business=turn.index.business.name))
    cues = question.cues | _get_inherited_cues(turn, question)
    passages = _find_passages(turn, question, cues)
    if "other_one" in cues and turn.state.topic == "product" and not question.subject_terms:
        passages = []
    if cues & BOOKING_CUES and not _asks_about_booking_policy(turn, question, passages):
        return _route_booking(turn, question)
    return (
        _route_branches(turn, question, cues, passages)
        or _route_products(turn, question, cues, passages)
        or _answer_passages(turn, question, passages)
        or answer_catalog(turn, question)
        or _route_branches_leniently(turn, question, cues)
        or NO_ANSWER
    )


def _get_inherited_cues(turn: Turn, question: Question) -> frozenset[str]:
    """Return what the previous question asked, if this one names only a new subject."""
    state = turn.state
    own_cues = question.cues & (PRODUCT_CUES | ANSWER_TYPE_CUES | BRANCH_CUES | BOOKING_CUES)
    own_cues |= question.cues & {"permission", "obligation", "how"}
    subjects = question.subject_terms
    is_new_quantity = bool(subjects) and all(term.word.number for term in subjects)
    if own_cues or (
        question.clause.has_verb and not (state.is_choosing_product or is_new_quantity)
    ):
        return frozenset()
    if state.topic == "branch":
        names_branch = bool(find_named_branches(turn, question.clause.terms))
        has_day = question.clause.time_reference.days or "holiday_mention" in question.cues
        if has_day:
            return frozenset({"hours"})
        return frozenset(state.cues if names_branch or "other_one" in question.cues else ())
    if state.topic == "passage" and "question" in question.cues and question.subject_terms:
        return frozenset()
    is_follow_up = state.is_choosing_product or bool(
        question.cues & {"continuation", "noun_phrase"}
    )
    return frozenset(state.cues if is_follow_up else ()) - {"take_it"}


def _find_passages(turn: Turn, question: Question, cues: frozenset[str]) -> list[PassageMatch]:
    clause, context = question.clause.add_cues(cues), question.context
    if turn.state.topic_text:
        words = turn.index.analyzer.read_customer_words(turn.state.topic_text)
        context = (*context, create_clause(words, turn.today, has_question_mark=False))
    passages = turn.index.passages.find_answers(Question(clause, context))
    # A statement may be a remark or a report, so it needs a passage that fits every word.
    is_lenient = is_request(clause) and not _asks_for_product(turn, question)
    return [match for match in passages if is_lenient or not match.has_miss]


def _asks_for_product(turn: Turn, question: Question) -> bool:
    """Match "¿tienen llantas para moto?", which a passage about something else must not answer."""
    heads = turn.index.catalog.heads
    names_product = any(map(heads.find_documents, question.subject_terms[:1]))
    return "sale" in question.cues or (names_product and bool(question.cues & {"offer", "price"}))


def _route_branches(
    turn: Turn, question: Question, cues: frozenset[str], passages: list[PassageMatch]
) -> Answer | None:
    if not question.subject_terms or not list_unexplained_terms(turn, question):
        has_day = bool(question.clause.time_reference.days)
        names_branch = bool(find_named_branches(turn, question.clause.terms))
        if "clock_time" in cues and (turn.state.topic != "passage" or has_day or names_branch):
            cues |= {"hours"}
        if (has_day or "holiday_mention" in cues) and cues & {"visit", "stock"} and not passages:
            cues |= {"hours"} if turn.state.topic != "product" or "visit" in cues else set()
        # A sentence about holidays or visiting hours is more exact than the weekly schedule.
        has_own_topic = (
            "opening_or_closing" not in cues
            and "plain_address" not in cues
            and any(term.concepts and not term.is_generic for term in question.context_terms)
        )
        prefers_passage = bool(passages) and ("holiday_mention" in cues or has_own_topic)
        if cues & BRANCH_CUES and not prefers_passage and not cues & {"price", "duration"}:
            return answer_branches(turn, question, cues)
    return None


def _route_branches_leniently(
    turn: Turn, question: Question, cues: frozenset[str]
) -> Answer | None:
    """Answer a plain hours or address question that also says what the visit is for."""
    unexplained = list_unexplained_terms(turn, question)
    is_plain = cues & {"opening_or_closing", "plain_address"} or cues >= {"hours", "clock_time"}
    is_incidental = all(
        not term.has_flag("strict")
        and (
            term.is_purpose
            or (term.word.is_verb_form and term.previous_text == "a")
            or turn.index.catalog.names.find_documents(term)
        )
        for term in unexplained
    )
    is_named = bool(find_named_branches(turn, question.clause.terms)) and not any(
        term.has_flag("strict") for term in unexplained
    )
    if is_plain and unexplained and (is_incidental or is_named) and "price" not in cues:
        return answer_branches(turn, question, cues)
    return None


def _route_products(
    turn: Turn, question: Question, cues: frozenset[str], passages: list[PassageMatch]
) -> Answer | None:
    mentions = resolve_products(turn, question)
    if not mentions or "haggling" in cues or cues & BRANCH_CUES:
        return None
    is_bare_name = not question.clause.has_verb and not cues & {"question", "hypothesis"}
    is_product_question = is_bare_name or bool(cues & (PRODUCT_CUES | ANSWER_TYPE_CUES))
    if not is_product_question or (
        passages and _prefers_passage(cues, len(question.subject_terms), mentions, passages[0])
    ):
        return None
    if cues & {"how", "permission"} and not cues & (PRODUCT_CUES - {"stock"}):
        return None
    return answer_products(turn, cues, mentions)


def _prefers_passage(
    cues: frozenset[str], subject_count: int, mentions: list[Mention], match: PassageMatch
) -> bool:
    """Choose between a product and a passage that both fit the question."""
    is_exact = all(item.names_head and len(item.candidates) == 1 for item in mentions)
    if cues & (ANSWER_TYPE_CUES - {"price"}):
        return True
    if "price" in cues:
        return not match.has_miss and all(
            item.uses_description and not item.names_head for item in mentions
        )
    if match.is_same_question or (not match.has_miss and subject_count > 1):
        return any(len(item.candidates) > 1 for item in mentions) or (
            match.is_same_question and not is_exact
        )
    return (
        not match.has_miss
        and not any(item.names_head for item in mentions)
        and (any(item.uses_description or len(item.candidates) > 1 for item in mentions))
    )


def _answer_passages(turn: Turn, question: Question, passages: list[PassageMatch]) -> Answer | None:
    if not passages:
        return None
    state = turn.state
    own_text = " , ".join(clause.text for clause in (question.clause, *question.context))
    if question.subject_terms or not state.topic_text:
        state.topic_text = own_text[:MAX_TOPIC_LENGTH]
    state.topic, state.is_choosing_product = "passage", False
    state.cues = sorted(question.cues & ANSWER_TYPE_CUES)
    text = "\n".join(match.passage.text for match in passages)
    return Answer(text, tuple(match.passage.source for match in passages))


def _asks_about_booking_policy(
    turn: Turn, question: Question, passages: list[PassageMatch]
) -> bool:
    """Tell "¿hay que pedir cita?" from "quiero una cita"."""
    if question.cues & {"price", "duration", "obligation", "hypothesis"}:
        return True
    if not passages:
        return False
    is_general = bool(question.cues & {"how", "permission"}) or passages[0].is_same_question
    return turn.scheduler is None or (is_general and not question.clause.time_reference.days)


def _route_booking(turn: Turn, question: Question) -> Answer:
    message = join_clauses([question.clause, *question.context], turn.today)
    terms = [
        term
        for term in list_unexplained_terms(turn, question)
        if not term.concepts & {"appointment", "cancel", "reschedule", "exchange", "layaway"}
    ]
    catalog = turn.index.catalog
    mentions = find_mentions(catalog, terms, Hints(question.context_terms, []))
    is_new_booking = not question.cues & (BOOKING_CUES - {"book"})
    # A request for something that the business may not offer goes to a person.
    if terms and not mentions and is_new_booking:
        return NO_ANSWER
    products = [
        catalog.entries[m.candidates[0]].product for m in mentions if len(m.candidates) == 1
    ]
    if any(not product.in_stock for product in products):
        return answer_products(turn, frozenset({"stock"}), mentions) or NO_ANSWER
    turn.state.order = None
    return start_booking(turn, message, ", ".join(product.name for product in products) or None)
