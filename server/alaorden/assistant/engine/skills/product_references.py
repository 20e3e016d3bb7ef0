"""Works out which products a question is about, from its words, its context or the dialogue."""

from dataclasses import replace
from itertools import dropwhile, takewhile

from alaorden.assistant.engine.language.clauses import Clause
from alaorden.assistant.engine.language.questions import ANSWER_TYPE_CUES, Question
from alaorden.assistant.engine.language.terms import Term
from alaorden.assistant.engine.retrieval.catalog import Catalog
from alaorden.assistant.engine.retrieval.mentions import find_mentions, find_other_product
from alaorden.assistant.engine.retrieval.product_matching import Mention
from alaorden.assistant.engine.retrieval.product_ranking import Hints, is_fully_named
from alaorden.assistant.engine.retrieval.quantities import find_trailing_number, is_sold_per_person
from alaorden.assistant.engine.skills.products import PRODUCT_CUES
from alaorden.assistant.engine.turn import Turn

_CONTAINER_CONCEPTS = frozenset({"plan", "bundle", "box"})


def resolve_products(turn: Turn, question: Question) -> list[Mention]:
    catalog, state = turn.index.catalog, turn.state
    discussed_ids = state.product_ids if state.topic == "product" else []
    focus = [catalog.indexes_by_id[id_] for id_ in discussed_ids if id_ in catalog.indexes_by_id]
    if len(focus) == 1 and (mentions := _resolve_relative_to(catalog, question, focus)):
        return mentions
    # A list can be spread over lines, and a total must not leave any of them out.
    items = [clause for clause in question.context if _is_list_item(catalog, clause)]
    other_terms = [t for clause in question.context if clause not in items for t in clause.terms]
    terms = [
        replace(term, follows_separator=True) if index == 0 else term
        for clause in (*items, question.clause)
        for index, term in enumerate(_remove_order_verb(clause))
    ]
    mentions = find_mentions(catalog, terms, Hints(other_terms, focus))
    names_product = any(item.names_head and len(item.candidates) == 1 for item in mentions)
    if names_product or items:
        return mentions
    return (
        _complete_from_context(catalog, question, focus)
        or mentions
        or _apply_party_size(catalog, question, focus)
        or _reuse_focus(turn, question, focus)
    )


def _resolve_relative_to(catalog: Catalog, question: Question, focus: list[int]) -> list[Mention]:
    """Resolve "¿y el otro?" and "¿viene con colchones?" against the product under discussion."""
    subjects = question.subject_terms
    if "other_one" in question.cues and not subjects:
        named = find_mentions(catalog, question.clause.terms, Hints([], focus))
        is_other = bool(named) and named[0].candidates != focus
        return named if is_other else find_other_product(catalog, focus)
    is_described = all(
        focus[0]
        in catalog.find_products(term) | catalog.find_products(replace(term, is_negated=True))
        for term in subjects
    )
    if "inclusion" in question.cues and subjects and is_described:
        return [Mention(focus, uses_description=True)]
    return []


def _remove_order_verb(clause: Clause) -> list[Term]:
    """Drop the verb of "mándeme 2 tortas"; "¿me mandan la torta?" asks about delivery."""
    has_quantity = any(term.word.number for term in clause.terms)
    is_order = "order" in clause.cues and (has_quantity or "question" not in clause.cues)
    starts_with_verb = bool(clause.terms) and clause.terms[0].is_transaction_verb
    return clause.terms[1:] if is_order and starts_with_verb else clause.terms


def _is_list_item(catalog: Catalog, clause: Clause) -> bool:
    is_bare = not clause.has_verb and not clause.cues & {"explanation", "scenario", "past_purchase"}
    has_quantity = any(term.word.number and not term.is_generic for term in clause.terms[:1])
    return is_bare and (
        has_quantity
        or any(catalog.heads.has_documents(term) for term in clause.terms if not term.is_purpose)
    )


def _complete_from_context(catalog: Catalog, question: Question, focus: list[int]) -> list[Mention]:
    """Resolve "se me quebró la pantalla, ¿cuánto vale el arreglo?" from both of its clauses."""
    numbers = [term for term in question.clause.terms if term.word.number is not None]
    own_terms = [term for term in question.subject_terms if term not in numbers]
    # In "vi los croissants, ¿hacen cajas para regalo?" the question has a topic of its own.
    has_own_topic = any(
        not catalog.find_products(term)
        if term in own_terms
        else term.concepts & _CONTAINER_CONCEPTS
        for term in question.clause.terms
    )
    for clause in [] if has_own_topic else reversed(question.context):
        terms = list(
            dropwhile(lambda t: not (t.word.number or catalog.find_products(t)), clause.terms)
        )
        specific = [term for term in terms if not term.is_generic]
        is_described = sum(bool(catalog.find_products(term)) for term in specific) > 1
        if is_described or any(map(catalog.names.has_documents, specific)):
            hints = Hints(question.context_terms + numbers, focus)
            mentions = find_mentions(catalog, terms + own_terms, hints)
            if mentions := mentions or _match_sentence_subject(catalog, terms, question, hints):
                return mentions
    return []


def _match_sentence_subject(
    catalog: Catalog, terms: list[Term], question: Question, hints: Hints
) -> list[Mention]:
    """Resolve "el comején se comió el clóset, ¿qué vale el tratamiento?" from before the verb."""
    subject = list(takewhile(lambda term: not term.word.is_verb_form, terms))
    phrase = subject + question.clause.terms
    mentions = find_mentions(catalog, phrase, hints) if 0 < len(subject) < len(terms) else []
    entries = [catalog.entries[index] for mention in mentions for index in mention.candidates]
    return mentions if len(entries) == 1 and is_fully_named(entries[0], phrase) else []


def _apply_party_size(catalog: Catalog, question: Question, focus: list[int]) -> list[Mention]:
    """Resolve "somos 3, ¿cuánto sería?" to the product under discussion, if sold per person."""
    specific = [term for term in question.context_terms if not term.is_generic]
    if question.subject_terms or "price" not in question.cues or len(specific) != 1:
        return []
    count = find_trailing_number(question.context_terms)
    is_per_person = len(focus) == 1 and is_sold_per_person(catalog.entries[focus[0]])
    return [Mention(focus, int(count.word.number or 0))] if count and is_per_person else []


def _reuse_focus(turn: Turn, question: Question, focus: list[int]) -> list[Mention]:
    """Resolve a question that names nothing: "¿y qué vale?"."""
    catalog, state = turn.index.catalog, turn.state
    has_subject = bool(question.subject_terms) or any(
        not term.is_generic and not catalog.is_business_subject(term)
        for term in question.context_terms
    )
    # "Quiero..." alone may be the start of any request.
    cues = question.cues & ((PRODUCT_CUES - {"order"}) | ANSWER_TYPE_CUES)
    if has_subject or not cues or not focus:
        return []
    # "¿Y de noche cuánto vale?" asks about a variant that the product may not be.
    variants = [term for term in question.clause.terms if term.has_flag("variant")]
    if any(catalog.find_products(term).keys().isdisjoint(focus) for term in variants):
        return []
    if state.is_choosing_product:
        return [Mention(focus)]
    return [
        Mention([index], state.quantities.get(catalog.entries[index].product.id)) for index in focus
    ]
