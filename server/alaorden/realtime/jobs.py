from datetime import timedelta

from sqlalchemy import delete

from alaorden.clock import get_now
from alaorden.database import db
from alaorden.jobs.background import define_tick
from alaorden.realtime.models import Event

EVENT_RETENTION = timedelta(days=3)


@define_tick(seconds=3600)
def delete_old_events() -> None:
    db.session.execute(delete(Event).where(Event.created_at < get_now() - EVENT_RETENTION))
