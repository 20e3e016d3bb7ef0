"""When a channel's 60-day token is next refreshed. Instagram refuses one younger than a day."""

from datetime import timedelta

from alaorden.clock import get_now

REFRESH_INTERVAL = timedelta(days=2)
REFRESH_TIME_SETTING = "token_refresh_at"


def build_refresh_settings() -> dict[str, str]:
    return {REFRESH_TIME_SETTING: (get_now() + REFRESH_INTERVAL).isoformat()}
