"""Deals that were created and moved on past days, so that the trend has real history."""

from datetime import timedelta
from typing import NamedTuple

import time_machine

from alaorden.clock import get_now
from alaorden.pipeline.deals import create_deal, update_deal
from alaorden.pipeline.queries import list_stages
from dev.server.seed.demo import Demo

SEED_ORDER = 30


class SampleDeal(NamedTuple):
    title: str
    contact_name: str
    amount_cop: int
    days_to_close: int
    # The name of each stage that the deal entered, by how many days ago it did.
    stages_by_days_ago: dict[int, str]


SAMPLE_DEALS = [
    SampleDeal(
        "Anchetas de fin de año", "Marcela Pardo", 2_300_000, -20, {45: "Cotizado", 33: "Ganado"}
    ),
    SampleDeal(
        "Pasabocas para grado", "Diego Torres", 900_000, -9, {38: "Negociación", 9: "Ganado"}
    ),
    SampleDeal(
        "Ponqués para feria", "Felipe Cárdenas", 1_100_000, -15, {36: "Cotizado", 19: "Perdido"}
    ),
    SampleDeal(
        "Pan para cafetería",
        "Colegio Andino del Norte",
        2_100_000,
        12,
        {40: "Nuevo", 32: "Negociación"},
    ),
    SampleDeal("Mesa de postres", "Carlos Ospina", 900_000, 6, {34: "Cotizado", 5: "Negociación"}),
    SampleDeal(
        "Pandebonos por mayor",
        "Juan Camilo Ríos",
        2_460_000,
        25,
        {35: "Contactado", 24: "Cotizado"},
    ),
    SampleDeal(
        "Torta de matrimonio", "Natalia Bernal", 680_000, 18, {31: "Contactado", 14: "Cotizado"}
    ),
    SampleDeal("Desayunos sorpresa", "Sandra Vélez", 320_000, 5, {27: "Nuevo", 11: "Cotizado"}),
    SampleDeal(
        "Refrigerios del mes", "Hotel Altamira", 1_440_000, 9, {33: "Contactado", 2: "Cotizado"}
    ),
    SampleDeal(
        "Coffee break de junta", "Marcela Pardo", 1_200_000, 21, {22: "Nuevo", 13: "Contactado"}
    ),
    SampleDeal("Galletas personalizadas", "Luz Dary Rojas", 400_000, -2, {16: "Contactado"}),
    SampleDeal("Loncheras del semestre", "Colegio Andino del Norte", 1_408_000, 40, {7: "Nuevo"}),
    SampleDeal("Torta de cumpleaños", "Laura Gómez", 92_000, 4, {0: "Nuevo"}),
]


def seed(demo: Demo) -> None:
    now = get_now()
    stage_ids = {stage.name: stage.id for stage in list_stages(demo.workspace.id)}
    for index, sample in enumerate(SAMPLE_DEALS):
        owner = demo.agent if index % 3 == 1 else demo.owner
        (days_ago, stage_name), *moves = sample.stages_by_days_ago.items()
        with time_machine.travel(now - timedelta(days=days_ago)):
            deal = create_deal(
                demo.workspace,
                contact_id=demo.contacts[sample.contact_name].id,
                title=sample.title,
                amount_cop=sample.amount_cop,
                owner_id=owner.id,
                author=owner,
                stage_id=stage_ids[stage_name],
                expected_close=now.date() + timedelta(days=sample.days_to_close),
            )
        for days_ago, stage_name in moves:
            with time_machine.travel(now - timedelta(days=days_ago)):
                update_deal(owner, deal.id, {"stage_id": stage_ids[stage_name]})
