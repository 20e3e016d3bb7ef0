"""Addresses and opening hours per branch, including "open now" and public holidays."""

from datetime import date, datetime, time, timedelta
from itertools import groupby

from alaorden.assistant.engine.language.dates import WEEKDAY_NAMES, get_weekday
from alaorden.assistant.engine.language.questions import Question
from alaorden.assistant.engine.language.terms import Term
from alaorden.assistant.engine.phrasing import (
    format_day,
    format_time,
    format_time_with_article,
    join_items,
)
from alaorden.assistant.engine.turn import Answer, Turn
from alaorden.assistant.engine.types import Branch, Source, SourceKind
from alaorden.company.opening_hours import (
    get_holiday_name,
    get_next_opening,
    get_opening_intervals,
    is_branch_open,
)

BRANCH_CUES = frozenset({"hours", "address"})
_WEEK_FROM_MONDAY = (1, 2, 3, 4, 5, 6, 0)


def find_named_branches(turn: Turn, terms: list[Term]) -> list[Branch]:
    """Return the branches that `terms` single out; a term that fits all equally names none."""
    branches = turn.index.business.branches
    scores = [0.0] * len(branches)
    for term in terms:
        if term.word.number is None or not term.is_generic:
            for index, strength in turn.index.branches.find_documents(term).items():
                scores[index] += strength * (0.5 if term.is_generic else 1)
    if not branches or max(scores) - min(scores) < 0.2:
        return []
    return [branch for branch, score in zip(branches, scores, strict=True) if score == max(scores)]


def list_unexplained_terms(turn: Turn, question: Question) -> list[Term]:
    return [
        term
        for term in question.subject_terms
        if not turn.index.branches.has_documents(term)
        and not turn.index.catalog.is_business_subject(term)
        and "holiday" not in term.concepts
    ]


def answer_branches(turn: Turn, question: Question, cues: frozenset[str]) -> Answer | None:
    """Return None if a selected branch lacks the data that was asked for."""
    state, reference = turn.state, question.clause.time_reference
    branches = _select_branches(turn, question)
    days = reference.days or [day for item in question.context for day in item.time_reference.days]
    if not days and state.topic == "branch" and not question.cues & BRANCH_CUES:
        days = state.days
    texts: list[str | None] = []
    for branch in branches:
        if "address" in cues:
            texts.append(_describe_address(turn, branch))
        if "hours" in cues:
            texts.append(_describe_hours(turn, branch, question, cues, days))
    if not texts or None in texts or reference.has_invalid_date:
        return None
    state.topic, state.topic_text = "branch", ""
    state.cues = sorted(cues & (BRANCH_CUES | {"opening_or_closing"}))
    state.branch_ids, state.days = [branch.id for branch in branches], days
    sources = tuple(Source(SourceKind.BRANCH, branch.id, branch.name) for branch in branches)
    return Answer("\n".join(filter(None, texts)), sources)


def _select_branches(turn: Turn, question: Question) -> list[Branch]:
    branches, state = turn.index.business.branches, turn.state
    if named := find_named_branches(turn, question.clause.terms):
        return named
    discussed = state.branch_ids if state.topic == "branch" else []
    if "other_one" in question.cues:
        return [branch for branch in branches if branch.id not in discussed] or list(branches)
    if named := find_named_branches(turn, question.context_terms):
        return named
    return [branch for branch in branches if branch.id in discussed] or list(branches)


def _format_branch_suffix(turn: Turn, branch: Branch) -> str:
    return f" en {branch.name}" if len(turn.index.business.branches) > 1 else ""


def _describe_address(turn: Turn, branch: Branch) -> str | None:
    template_name = "branch_address" if len(turn.index.business.branches) > 1 else "address"
    text = turn.render(template_name, branch=branch.name, address=branch.address)
    return text if branch.address else None


def _describe_hours(
    turn: Turn, branch: Branch, question: Question, cues: frozenset[str], days: list[date]
) -> str | None:
    place = _format_branch_suffix(turn, branch)
    asks_holidays = any("holiday" in term.concepts for term in question.clause.terms)
    is_recurring = question.clause.time_reference.is_recurring
    includes_holiday = not is_recurring and any(map(get_holiday_name, days))
    if not branch.hours or ((asks_holidays or includes_holiday) and not branch.has_holiday_policy):
        return None
    texts = [_describe_day(turn, branch, day, is_recurring) for day in days]
    if asks_holidays and not includes_holiday:
        template_name = "closed_on_holidays" if branch.closed_on_holidays else "open_on_holidays"
        texts.append(turn.render(template_name, place=place))
    is_about_now = days in ([], [turn.today]) and not question.clause.time_reference.times
    if "open_now" in cues and is_about_now and not asks_holidays:
        return _describe_current_status(turn, branch)
    return " ".join(texts) or turn.render("weekly_hours", place=place, hours=_format_week(branch))


def _describe_day(turn: Turn, branch: Branch, day: date, is_recurring: bool) -> str:
    place, weekday = _format_branch_suffix(turn, branch), get_weekday(day)
    if is_recurring:
        label = f"los {WEEKDAY_NAMES[weekday].removesuffix('s')}s"
    else:
        label = format_day(day, turn.today)
        if branch.closed_on_holidays and (holiday := get_holiday_name(day)):
            return turn.render("closed_for_holiday", day=label, place=place, holiday=holiday)
    if hours := _format_weekday(branch, weekday):
        return turn.render("day_hours", day=label, place=place, hours=hours)
    return turn.render("closed_on_day", day=label, place=place, hours=_format_week(branch))


def _describe_current_status(turn: Turn, branch: Branch) -> str | None:
    place, timezone = _format_branch_suffix(turn, branch), turn.index.business.timezone
    if is_branch_open(branch, turn.now, timezone):
        intervals = [
            interval
            for day in (turn.today - timedelta(days=1), turn.today)
            for interval in get_opening_intervals(branch, day, timezone)
        ]
        current, *later = [interval for interval in intervals if interval.end > turn.now]
        text = turn.render("open_now", place=place, time=_format_moment(current.end))
        if not later:
            return text
        hours = join_items([_format_interval(item.start.time(), item.end.time()) for item in later])
        return f"{text} {turn.render('reopens_today', hours=hours)}"
    opening = get_next_opening(branch, turn.now, timezone)
    if opening is None:
        return None
    day = format_day(opening.date(), turn.today)
    return turn.render("closed_now", place=place, day=day, time=_format_moment(opening))


def _format_moment(moment: datetime) -> str:
    return format_time_with_article(moment.time())


def _format_interval(opens: time, closes: time) -> str:
    return "las 24 horas" if opens == closes else f"de {format_time(opens)} a {format_time(closes)}"


def _format_weekday(branch: Branch, weekday: int) -> str:
    intervals = sorted(
        (item.opens, item.closes) for item in branch.hours if item.weekday == weekday
    )
    return join_items([_format_interval(*interval) for interval in intervals])


def _format_week(branch: Branch) -> str:
    """Return "de lunes a viernes de 8:00 a. m. a 6:00 p. m.; sábado de ..."."""
    parts = []
    for hours, weekdays in groupby(_WEEK_FROM_MONDAY, lambda day: _format_weekday(branch, day)):
        names = [WEEKDAY_NAMES[weekday] for weekday in weekdays]
        if hours:
            label = f"de {names[0]} a {names[-1]}" if len(names) > 2 else join_items(names)
            parts.append(f"{label} {hours}")
    return "; ".join(parts)
