"""Tries the skills in order, from the most structured data to the least."""

from alaorden.assistant.engine.language.questions import Question
from alaorden.assistant.engine.routing.booking_questions import is_booking_request, route_booking
from alaorden.assistant.engine.routing.branch_questions import route_branches, route_planned_visit
from alaorden.assistant.engine.routing.follow_ups import get_inherited_cues
from alaorden.assistant.engine.routing.product_questions import route_products
from alaorden.assistant.engine.skills.knowledge import (
    answer_passages,
    find_passages,
    find_previous_passage,
)
from alaorden.assistant.engine.skills.products import answer_catalog
from alaorden.assistant.engine.turn import NO_ANSWER, Answer, Turn


def answer_question(turn: Turn, question: Question) -> Answer:
    if "identity" in question.cues:
        return Answer(turn.render("identity", business=turn.index.business.name))
    cues = question.cues | get_inherited_cues(turn, question)
    passages = find_passages(turn, question, cues)
    if is_booking_request(turn, question, passages):
        return route_booking(turn, question)
    return (
        route_branches(turn, question, cues, passages)
        or route_products(turn, question, cues, passages)
        or answer_passages(turn, question, passages)
        or answer_catalog(turn, question)
        or route_planned_visit(turn, question, cues)
        or answer_passages(turn, question, find_previous_passage(turn, question))
        or NO_ANSWER
    )
