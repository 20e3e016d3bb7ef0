from io import BytesIO
from zipfile import ZipFile

import pytest

from alaorden.accounts.hooks import member_removed
from alaorden.contacts.hooks import contacts_merging
from tests.support.factories import create_contact, create_owner

MARCH = {"start": "2027-03-01T00:00-05:00", "end": "2027-04-01T00:00-05:00"}


def list_titles(api, **query):
    agenda = api.get("/appointments/agenda", query=MARCH | query).json
    return [appointment["title"] for appointment in agenda["appointments"]]


def test_overlapping_appointment_can_be_saved(api, post_appointment):
    post_appointment(title="Primera")
    post_appointment("2027-03-15T10:30-05:00", title="Segunda")

    assert list_titles(api) == ["Primera", "Segunda"]


def test_agenda_omits_appointments_that_only_touch_the_period(api, post_appointment):
    post_appointment("2027-03-15T09:00-05:00", title="Antes")
    post_appointment("2027-03-14T23:00-05:00", title="Larga", durationMin=720)
    post_appointment("2027-03-15T11:00-05:00", title="Después")

    titles = list_titles(api, start="2027-03-15T10:00-05:00", end="2027-03-15T11:00-05:00")

    assert titles == ["Larga"]


def test_agenda_lists_colombian_holidays(api):
    holidays = api.get("/appointments/agenda", query=MARCH).json["holidays"]

    assert [holiday["day"] for holiday in holidays] == ["2027-03-22", "2027-03-25", "2027-03-26"]


def test_agenda_refuses_a_period_over_the_limit(api):
    response = api.get("/appointments/agenda", query=MARCH | {"end": "2028-01-01T00:00Z"})

    assert response.json["fieldErrors"] == {"end": "invalid"}


@pytest.mark.parametrize(
    "changes",
    [
        {"durationMin": 0},
        {"durationMin": 1441},
        {"start": "2027-03-15T10:00"},
        {"start": "9999-12-31T23:59Z"},
    ],
)
def test_invalid_schedule_is_a_field_error(api, post_appointment, changes):
    response = api.patch(f"/appointments/{post_appointment()['id']}", changes)

    assert response.json["fieldErrors"].keys() == changes.keys()


def test_rescheduling_keeps_the_duration(api, post_appointment):
    appointment = post_appointment(durationMin=45)

    moved = api.patch(f"/appointments/{appointment['id']}", {"start": "2027-03-16T20:00Z"}).json

    assert moved["end"] == "2027-03-16T20:45:00+00:00"


def test_member_of_another_workspace_is_not_found(api, post_appointment):
    changes = {"memberId": create_owner().id}

    assert api.patch(f"/appointments/{post_appointment()['id']}", changes).status_code == 404


def test_cancelled_appointment_leaves_the_agenda(api, post_appointment):
    api.delete(f"/appointments/{post_appointment()['id']}")

    assert list_titles(api) == []


def test_cancelled_appointment_cannot_be_edited(api, post_appointment):
    path = f"/appointments/{post_appointment()['id']}"
    api.delete(path)

    assert api.patch(path, {"title": "Otra"}).json["code"] == "appointment_cancelled"


def test_removed_members_future_appointments_go_to_the_successor(
    api, owner, agent, post_appointment
):
    post_appointment("2027-03-02T10:00-05:00", title="Pasada", memberId=agent.id)
    post_appointment(title="Futura", memberId=agent.id)

    member_removed.emit(agent, owner)

    assert list_titles(api, memberId=owner.id) == ["Futura"]


def test_merged_contact_keeps_the_duplicates_appointments(
    api, workspace, contact, post_appointment
):
    appointment = post_appointment()
    remaining = create_contact(workspace)

    contacts_merging.emit(remaining, contact)

    items = api.get("/appointments", query={"contactId": remaining.id}).json["items"]
    assert [item["id"] for item in items] == [appointment["id"]]


def test_contact_export_lists_their_appointments_in_local_time(api, contact, post_appointment):
    post_appointment("2027-03-15T10:00-05:00", title="Degustación")

    archive = ZipFile(BytesIO(api.get(f"/contacts/{contact.id}/export").data))

    assert '"Degustación";"2027-03-15 10:00"' in archive.read("citas.csv").decode()
