"""The engine's entry point: normalise, split into questions, route each, compose one reply."""

from datetime import datetime
from zoneinfo import ZoneInfo

from alaorden.assistant.engine.language.clauses import Clause, join_clauses, split_clauses
from alaorden.assistant.engine.language.questions import Question, group_questions
from alaorden.assistant.engine.language.text import contains_keyword
from alaorden.assistant.engine.phrasing import format_pesos, render_template
from alaorden.assistant.engine.retrieval.business_index import BusinessIndex
from alaorden.assistant.engine.routing.router import answer_question
from alaorden.assistant.engine.skills.booking import continue_booking
from alaorden.assistant.engine.skills.escalation import detect_escalation
from alaorden.assistant.engine.skills.orders import continue_order
from alaorden.assistant.engine.skills.social import answer_small_talk, is_small_talk
from alaorden.assistant.engine.state import DialogueState
from alaorden.assistant.engine.turn import NO_ANSWER, Answer, Turn
from alaorden.assistant.engine.types import HandoffReason, Reply, Scheduler, SourceKind, Tone

MAX_MESSAGE_LENGTH = 1200
MAX_QUESTION_COUNT = 6
_PASSAGE_KINDS = (SourceKind.FAQ, SourceKind.KNOWLEDGE)


def generate_reply(
    index: BusinessIndex,
    text: str,
    state: DialogueState,
    now: datetime,
    scheduler: Scheduler | None = None,
) -> Reply:
    """Answer `text`, which holds one line per message of a burst. `state` is not modified."""
    business = index.business
    if contains_keyword(text, business.handoff_keywords):
        return create_handoff_reply(HandoffReason.KEYWORD, business.tone)
    if len(text) > MAX_MESSAGE_LENGTH:
        return create_handoff_reply(HandoffReason.LOW_CONFIDENCE, business.tone)
    local_now = now.astimezone(ZoneInfo(business.timezone))
    turn = Turn(index, state.model_copy(deep=True), local_now, scheduler)
    clauses = split_clauses(index.analyzer.read_customer_words(text), turn.today)
    if reason := detect_escalation(clauses):
        return create_handoff_reply(reason, business.tone)
    return _compose_reply(turn, _answer_message(turn, clauses))


def create_handoff_reply(reason: HandoffReason, tone: Tone) -> Reply:
    return Reply(render_template(f"handoff_{reason}", tone), DialogueState(), handoff_reason=reason)


def _answer_message(turn: Turn, clauses: list[Clause]) -> list[Answer]:
    with_words = [clause for clause in clauses if clause.words] or clauses
    all_cues = frozenset(cue for clause in clauses for cue in clause.cues)
    message = join_clauses(with_words, turn.today).add_cues(all_cues)
    if answer := continue_booking(turn, message) or continue_order(turn, message):
        return [answer]
    earlier_order = turn.state.order
    if is_small_talk(turn, message):
        answers = [answer_small_talk(turn, message)]
    else:
        answers = _answer_questions(turn, group_questions(clauses, turn.today))
        if "greeting" in all_cues and not turn.state.has_greeted:
            answers.insert(0, Answer(turn.render("greeting")))
    if earlier_order and turn.state.order is earlier_order:
        # A "sí" confirms an order only right after the assistant has asked about that order.
        if turn.state.is_choosing_product:
            return answers
        total = format_pesos(earlier_order.quoted_total_cop)
        answers.append(Answer(turn.render("order_reminder", total=total)))
    return answers


def _answer_questions(turn: Turn, questions: list[Question]) -> list[Answer]:
    if not questions or len(questions) > MAX_QUESTION_COUNT:
        return [NO_ANSWER]
    # In "¿cuánto vale y cuánto dura el masaje?" the subject comes last.
    first = questions[0]
    if questions[1:] and not (first.subject_terms or first.context or turn.state.topic):
        questions = [*questions[1:], questions[0]]
    answers: list[Answer] = []
    unanswered_needs: list[Clause] = []
    for question in questions:
        in_context = Question(question.clause, (*question.context, *unanswered_needs))
        answer = answer_question(turn, in_context)
        if not answer.text and question.is_need_statement and question is not questions[-1]:
            unanswered_needs.append(question.clause)
        elif answer.text or not question.is_tag_question:
            answers.append(answer)
    # "Necesito X, ¿me lo venden?" is answered by a passage; a price would leave X unanswered.
    is_explained = all(s.kind in _PASSAGE_KINDS for answer in answers for s in answer.sources)
    return answers if answers and (is_explained or not unanswered_needs) else [*answers, NO_ANSWER]


def _compose_reply(turn: Turn, answers: list[Answer]) -> Reply:
    reason = next((answer.handoff_reason for answer in answers if answer.handoff_reason), None)
    tone = turn.index.business.tone
    if reason:
        # What was answered is still sent, unless it would leave a question pending.
        state = turn.state
        has_pending_question = state.order or state.booking or state.is_choosing_product
        answers = [answer for answer in answers if answer.sources and not has_pending_question]
        if not answers:
            return create_handoff_reply(reason, tone)
        answers.append(Answer(turn.render("handoff_partial")))
    turn.state.has_greeted = True
    # The customer's next message answers whatever the reply ends with.
    answers.sort(key=lambda answer: answer.text.endswith("?"))
    lines = dict.fromkeys(line for answer in answers for line in answer.text.split("\n"))
    return Reply(
        text="\n".join(lines),
        state=DialogueState() if reason else turn.state,
        sources=tuple(dict.fromkeys(source for answer in answers for source in answer.sources)),
        handoff_reason=reason,
        actions=tuple(action for answer in answers for action in answer.actions),
    )
