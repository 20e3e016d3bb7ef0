from datetime import timedelta

from sqlalchemy import delete

from alaorden.clock import get_now
from alaorden.database import db
from alaorden.jobs.background import define_tick
from alaorden.pipeline.forecast import TREND_DAY_COUNT
from alaorden.pipeline.models import ForecastChange


@define_tick(seconds=6 * 3600)
def delete_old_forecast_changes() -> None:
    # The extra day covers the offset between UTC and a workspace's time zone.
    oldest_day = get_now().date() - timedelta(days=TREND_DAY_COUNT + 1)
    db.session.execute(delete(ForecastChange).where(ForecastChange.day < oldest_day))
