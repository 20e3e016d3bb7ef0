"""Sample data for a Bogotá bakery. Each module adds one feature's data in `seed(demo)`."""

import pkgutil
from importlib import import_module

from alaorden.accounts.registration import find_user
from alaorden.database import db
from dev.server.seed.demo import OWNER_EMAIL, create_demo


def seed_database() -> None:
    """Seed once. Modules run by their `SEED_ORDER`, lowest first."""
    if find_user(OWNER_EMAIL) is not None:
        return
    demo = create_demo()
    modules = [import_module(f"{__name__}.{info.name}") for info in pkgutil.iter_modules(__path__)]
    seeding_modules = [module for module in modules if hasattr(module, "seed")]
    for module in sorted(seeding_modules, key=lambda module: module.SEED_ORDER):
        module.seed(demo)
        db.session.flush()
    db.session.commit()
