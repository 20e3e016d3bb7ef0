"""Tags and notes for the customers who wrote, and a customer list as if imported."""

from datetime import timedelta
from itertools import product
from random import Random

from alaorden.clock import get_now
from alaorden.contacts.models import Contact, OptOutSource
from alaorden.contacts.opt_out import record_opt_out
from alaorden.database import db
from alaorden.text import fold_text
from dev.server.seed.demo import Demo

SEED_ORDER = 15
TAGS = {
    "Laura Gómez": ["Frecuente", "Suba"],
    "Marcela Pardo": ["Chapinero"],
    "Diego Torres": ["Frecuente"],
    "Sandra Vélez": ["Suba"],
    "Carlos Ospina": ["Frecuente", "Chapinero"],
    "Natalia Bernal": ["Eventos"],
    "Colegio Andino del Norte": ["Empresas"],
    "Luz Dary Rojas": ["Suba"],
}
FIRST_NAMES = (
    *("Adriana", "Álvaro", "Ángela", "Beatriz", "Daniela", "Édgar", "Gloria", "Hernán"),
    *("Isabel", "Jairo", "Liliana", "Mauricio", "Nubia", "Óscar", "Valentina", "Yeison"),
)
LAST_NAMES = (
    *("Acosta", "Beltrán", "Castaño", "Duarte", "Forero", "Giraldo", "Ibáñez", "Londoño"),
    *("Mosquera", "Muñoz", "Peña", "Quintero", "Restrepo", "Salazar", "Uribe", "Zapata"),
)
IMPORTED_CONTACT_COUNT = 60
OPT_OUT_INTERVAL = 17


def seed(demo: Demo) -> None:
    for name, tags in TAGS.items():
        demo.contacts[name].tags = tags
    demo.contacts["Laura Gómez"].notes = "Cumple el 13 de febrero. Prefiere tortas sin nueces."

    random = Random(57)
    names = random.sample(list(product(FIRST_NAMES, LAST_NAMES)), IMPORTED_CONTACT_COUNT)
    for index, (first_name, last_name) in enumerate(names, start=1):
        contact = Contact(
            workspace_id=demo.workspace.id,
            name=f"{first_name} {last_name}",
            phone=f"+57{random.choice((300, 310, 315, 320))}555{2000 + index}",
            email=fold_text(f"{first_name}.{last_name}@example.com") if index % 2 else None,
            tags=["Frecuente"] * (index % 3 > 0) + [random.choice(("Suba", "Chapinero"))],
            opt_out=False,
            created_at=get_now() - timedelta(days=90),
        )
        record_opt_out(contact, index % OPT_OUT_INTERVAL == 0, OptOutSource.REPLY)
        db.session.add(contact)
        demo.contacts[contact.name] = contact
