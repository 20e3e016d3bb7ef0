from concurrent.futures import ThreadPoolExecutor
from datetime import datetime

import pytest
from sqlalchemy import select

from alaorden.appointments.jobs import enqueue_due_reminders, send_reminder
from alaorden.appointments.models import Reminder
from alaorden.channels.errors import AccountError, PermanentError
from alaorden.channels.types import FailureReason
from alaorden.database import db
from alaorden.jobs.queue import run_in_transaction
from alaorden.message_templates.defaults import APPOINTMENT_REMINDER
from tests.support.channels import create_template
from tests.support.factories import create_channel, create_contact, receive_message
from tests.support.jobs import run_jobs, run_tick


@pytest.fixture
def template(workspace, whatsapp, sends):
    return create_template(workspace, APPOINTMENT_REMINDER.name, APPOINTMENT_REMINDER.body)


@pytest.fixture
def move_clock(clock):
    def move_to_march_time(day_and_time):
        clock.move_to(datetime.fromisoformat(f"2027-03-{day_and_time}-05:00").timestamp())

    return move_to_march_time


@pytest.fixture
def run_worker_at(move_clock, sends):
    """Run the worker at a Bogotá time in March, and return the bodies that it sent."""

    def run_worker(day_and_time):
        move_clock(day_and_time)
        sent_count = len(sends.bodies)
        run_tick(enqueue_due_reminders)
        run_jobs()
        return sends.bodies[sent_count:]

    return run_worker


def reload_appointment(api, appointment):
    return api.get(f"/appointments/{appointment['id']}").json


def get_preview(api, contact, start="2027-03-15T10:00-05:00"):
    query = {"contactId": contact.id, "start": start}
    return api.get("/appointments/reminder-preview", query=query).json


def test_rescheduled_appointment_is_reminded_only_of_its_new_start(
    api, template, post_appointment, run_worker_at
):
    appointment = post_appointment("2027-03-15T10:00-05:00", remind=True)
    api.patch(f"/appointments/{appointment['id']}", {"start": "2027-03-15T15:30-05:00"})
    times = ["14T10:00", "14T15:29", "14T15:30", "15T09:00", "15T14:29", "15T14:30", "15T15:00"]

    sent = [(time, body) for time in times for body in run_worker_at(time)]

    expected_body = (
        "Hola Ana Rojas, te recordamos tu cita del lunes 15 de marzo a las 3:30 p. m. "
        "con La Espiga. Si necesitas cambiarla, responde este mensaje."
    )
    assert sent == [("14T15:30", expected_body), ("15T14:30", expected_body)]


@pytest.mark.parametrize(("last_inbound", "kind"), [("13T09:00", "template"), ("14T09:00", "text")])
def test_reminder_is_in_the_chat_as_a_template_only_when_the_window_is_closed(
    api, whatsapp, template, post_appointment, move_clock, run_worker_at, last_inbound, kind
):
    post_appointment(remind=True)
    move_clock(last_inbound)
    conversation_id = receive_message(whatsapp).conversation_id

    run_worker_at("14T10:00")

    messages = api.get("/messages", query={"conversationId": conversation_id}).json["items"]
    assert [item["kind"] for item in messages if item["author"] == "reminder"] == [kind]


def test_reminder_state_goes_from_scheduled_to_sent(api, template, post_appointment, run_worker_at):
    appointment = post_appointment(remind=True)

    run_worker_at("14T10:00")

    assert appointment["reminderState"] == "scheduled"
    assert reload_appointment(api, appointment)["reminderState"] == "sent"


def test_several_workers_send_a_reminder_once(
    app, workspace, sends, template, post_appointment, move_clock
):
    post_appointment(remind=True)
    move_clock("14T10:00")
    reminder_id = db.session.scalar(select(Reminder.id).order_by(Reminder.due_at))
    arguments = {"workspace_id": workspace.id, "reminder_id": reminder_id}

    def run_worker(_):
        run_in_transaction(app, enqueue_due_reminders)
        run_in_transaction(app, send_reminder.function, **arguments)

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(run_worker, range(4)))
    run_jobs()

    assert len(sends.messages) == 1


def test_editing_the_title_does_not_repeat_a_sent_reminder(
    api, template, post_appointment, run_worker_at
):
    appointment = post_appointment(remind=True)
    run_worker_at("14T10:00")

    changes = {"title": "Degustación", "start": appointment["start"], "remind": True}
    edited = api.patch(f"/appointments/{appointment['id']}", changes).json

    assert [reminder["state"] for reminder in edited["reminders"]] == ["sent", "scheduled"]


def test_cancelling_stops_a_reminder_that_is_already_queued(
    api, sends, template, post_appointment, move_clock
):
    appointment = post_appointment(remind=True)
    move_clock("14T10:00")
    run_tick(enqueue_due_reminders)

    api.delete(f"/appointments/{appointment['id']}")
    run_jobs()

    assert sends.messages == []


def test_appointment_later_today_gets_only_the_one_hour_reminder(post_appointment):
    appointment = post_appointment("2027-03-10T16:00-05:00", remind=True)

    assert [reminder["leadMin"] for reminder in appointment["reminders"]] == [60]


@pytest.mark.parametrize(("restart", "expected_count"), [("15T09:20", 1), ("15T10:00", 0)])
def test_worker_that_was_down_skips_overtaken_reminders(
    template, post_appointment, run_worker_at, restart, expected_count
):
    post_appointment("2027-03-15T10:00-05:00", remind=True)

    assert len(run_worker_at(restart)) == expected_count


def test_closed_window_without_a_template_fails_with_that_reason(
    api, whatsapp, post_appointment, run_worker_at
):
    appointment = post_appointment(remind=True)

    run_worker_at("14T10:00")

    appointment = reload_appointment(api, appointment)
    assert appointment["reminderState"] == "failed"
    assert appointment["reminders"][0]["problem"] == "no_template"


def test_provider_rejection_shows_its_reason(api, sends, template, post_appointment, run_worker_at):
    appointment = post_appointment(remind=True)
    sends.errors.append(PermanentError("rejected", FailureReason.RECIPIENT_UNAVAILABLE))

    run_worker_at("14T10:00")

    reminder = reload_appointment(api, appointment)["reminders"][0]
    assert (reminder["state"], reminder["failureReason"]) == ("failed", "recipient_unavailable")


@pytest.fixture
def delayed_appointment(sends, template, post_appointment, run_worker_at):
    """An appointment whose first reminder is queued until WhatsApp is reconnected."""
    appointment = post_appointment(remind=True)
    sends.errors.append(AccountError("Token expired"))
    run_worker_at("14T10:00")
    return appointment


@pytest.mark.parametrize(("reconnected_at", "expected_count"), [("14T12:00", 1), ("15T11:00", 0)])
def test_queued_reminder_is_sent_only_while_it_is_current(
    workspace, delayed_appointment, run_worker_at, reconnected_at, expected_count
):
    create_channel(workspace)

    assert len(run_worker_at(reconnected_at)) == expected_count


def test_queued_reminder_of_a_cancelled_appointment_is_not_sent(
    api, workspace, delayed_appointment, run_worker_at
):
    api.delete(f"/appointments/{delayed_appointment['id']}")
    create_channel(workspace)

    assert run_worker_at("14T12:00") == []


def test_contact_without_a_name_is_still_reminded(
    contact, template, post_appointment, run_worker_at
):
    contact.name = ""
    post_appointment(remind=True)

    assert run_worker_at("14T10:00")[0].startswith("Hola de nuevo, te recordamos")


def test_preview_has_no_problem_when_reminders_can_be_sent(api, contact, template):
    assert get_preview(api, contact) == {
        "dueTimes": ["2027-03-14T10:00:00-05:00", "2027-03-15T09:00:00-05:00"],
        "problem": None,
    }


def test_preview_reports_a_disconnected_channel(api, contact):
    assert get_preview(api, contact)["problem"] == "no_channel"


def test_preview_reports_a_contact_without_a_number(api, workspace, template):
    assert get_preview(api, create_contact(workspace))["problem"] == "no_whatsapp_number"


def test_preview_reports_a_window_that_closes_before_the_reminder(api, contact, conversation):
    assert get_preview(api, contact)["problem"] == "no_template"


def test_preview_reports_a_start_within_the_hour(api, contact, template):
    assert get_preview(api, contact, "2027-03-10T09:30-05:00")["problem"] == "time_passed"
