"""The bakery's profile, its two branches and a pending invitation."""

from collections.abc import Iterable
from datetime import time

from alaorden.accounts.invitations import create_invitation
from alaorden.accounts.models import Role
from alaorden.company.branches import create_branch
from alaorden.company.profile import update_company_profile
from dev.server.seed.demo import Demo

SEED_ORDER = 1
EVERY_DAY, MONDAY_TO_FRIDAY, SATURDAY = range(7), range(1, 6), 6


def build_hours(weekdays: Iterable[int], opens: int, closes: int) -> list[dict[str, object]]:
    return [{"weekday": day, "opens": time(opens), "closes": time(closes)} for day in weekdays]


def seed(demo: Demo) -> None:
    update_company_profile(
        demo.workspace,
        description="Panadería y pastelería artesanal, con tortas por encargo y domicilios.",
        city="Bogotá",
        nit="900123456-8",
        phone="+573005550100",
        email="ventas@laespiga.example",
        website="laespiga.example",
        catalog_summary=(
            "Pan de masa madre, pandebonos, almojábanas y croissants recién horneados. "
            "Tortas por encargo, refrigerios para empresas y desayunos sorpresa."
        ),
    )
    create_branch(
        demo.workspace.id,
        "Chapinero",
        address="Calle 57 # 9-24",
        hours=build_hours(EVERY_DAY, 7, 20),
    )
    create_branch(
        demo.workspace.id,
        "Usaquén",
        address="Carrera 6 # 119-18",
        closed_on_holidays=True,
        hours=build_hours(MONDAY_TO_FRIDAY, 8, 19) + build_hours([SATURDAY], 8, 14),
    )
    create_invitation(demo.workspace.id, "Valentina Ruiz", Role.AGENT)
