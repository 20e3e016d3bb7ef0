import math
from datetime import timedelta
from fractions import Fraction

import time_machine
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from alaorden.clock import get_now
from alaorden.contacts.hooks import contact_erasing
from alaorden.database import db
from alaorden.pipeline.deals import MAX_AMOUNT_COP, create_deal
from alaorden.pipeline.filters import DealFilters
from alaorden.pipeline.forecast import compute_forecast
from alaorden.pipeline.models import StageKind
from alaorden.pipeline.stages import create_stage

stage_definitions = st.one_of(
    st.tuples(st.just(StageKind.OPEN), st.integers(0, 100)),
    st.sampled_from([(StageKind.WON, 100), (StageKind.LOST, 0)]),
)
amounts_by_stage = st.lists(
    st.tuples(stage_definitions, st.lists(st.integers(0, MAX_AMOUNT_COP), max_size=3)), max_size=4
)


def get_forecast(api, **query):
    return api.get("/deals/forecast", query=query).json


def get_recent_trend(api, day_count, **query):
    return [point["forecastCOP"] for point in get_forecast(api, **query)["trend"][-day_count:]]


def shift_clock_by_days(day_count):
    return time_machine.travel(get_now() + timedelta(days=day_count))


def test_open_deals_are_weighted_by_probability(api, post_deal):
    post_deal(1_000_000, "Cotizado")
    post_deal(2_000_000, "Nuevo")

    assert get_forecast(api)["forecastCOP"] == 700_000


def test_won_deals_count_in_full_and_lost_deals_do_not_count(api, post_deal):
    post_deal(3_000_000, "Ganado")
    post_deal(9_000_000, "Perdido")
    post_deal(1_000_000, "Cotizado")

    forecast = get_forecast(api)

    assert (forecast["wonCOP"], forecast["openCOP"]) == (3_000_000, 500_000)
    assert forecast["forecastCOP"] == 3_500_000


def test_fractions_of_a_peso_are_summed_before_rounding(api, post_deal):
    for _ in range(4):
        post_deal(1, "Contactado")

    assert get_forecast(api)["forecastCOP"] == 1


@settings(
    max_examples=40, deadline=None, suppress_health_check=[HealthCheck.function_scoped_fixture]
)
@given(amounts_by_stage)
def test_forecast_is_the_exact_weighted_sum_rounded_once(owner, contact, stages):
    db.session.commit()
    exact_sum = Fraction(0)
    for (kind, probability), amounts in stages:
        stage = create_stage(owner.workspace_id, "Etapa", probability, kind)
        for amount in amounts:
            deal_fields = {"contact_id": contact.id, "owner_id": owner.id, "stage_id": stage.id}
            create_deal(owner.workspace, title="T", amount_cop=amount, author=owner, **deal_fields)
            exact_sum += Fraction(amount * probability, 100)

    forecast = compute_forecast(DealFilters(owner))
    db.session.rollback()

    assert forecast.forecast_cop == math.floor(exact_sum + Fraction(1, 2))
    assert forecast.trend[-2].forecast_cop == 0


def test_owner_filter_keeps_only_that_owners_deals(api, agent, post_deal):
    post_deal(1_000_000)
    post_deal(400_000, ownerId=agent.id)

    assert get_forecast(api, ownerId=agent.id)["forecastCOP"] == 200_000


def test_deal_closing_on_the_first_of_april_is_not_counted_in_march(api, post_deal):
    post_deal(1_000_000, expectedClose="2027-04-01")

    assert get_forecast(api, closeFrom="2027-03-01", closeTo="2027-03-31")["forecastCOP"] == 0
    assert get_forecast(api, closeFrom="2027-04-01", closeTo="2027-04-30")["forecastCOP"] == 500_000


def test_trend_shows_each_days_forecast(api, post_deal, stage_ids):
    deal = post_deal(1_000_000, "Nuevo")
    with shift_clock_by_days(2):
        api.patch(f"/deals/{deal['id']}", {"stageId": stage_ids["Ganado"]})
    with shift_clock_by_days(3):
        api.delete(f"/deals/{deal['id']}")

        assert get_recent_trend(api, 5) == [0, 100_000, 100_000, 1_000_000, 0]


def test_new_probability_does_not_rewrite_the_trend(api, post_deal, stage_ids):
    post_deal(1_000_000, "Cotizado")
    with shift_clock_by_days(1):
        api.patch(f"/stages/{stage_ids['Cotizado']}", {"probability": 80})

        assert get_recent_trend(api, 2) == [500_000, 800_000]


def test_filtered_trend_follows_a_change_of_owner(api, agent, post_deal):
    deal = post_deal(1_000_000)
    with shift_clock_by_days(1):
        api.patch(f"/deals/{deal['id']}", {"ownerId": agent.id})

        assert get_recent_trend(api, 2, ownerId=agent.id) == [0, 500_000]
        assert get_recent_trend(api, 2, ownerId=deal["ownerId"]) == [500_000, 0]


def test_erasing_a_contact_does_not_rewrite_the_trend(api, contact, post_deal):
    post_deal(1_000_000)
    with shift_clock_by_days(1):
        contact_erasing.emit(contact)

        assert get_recent_trend(api, 2) == [500_000, 0]
