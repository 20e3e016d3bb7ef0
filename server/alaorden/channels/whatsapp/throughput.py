"""The messages per second, inbound and outbound together, that Meta allows a number."""

from collections.abc import Mapping

THROUGHPUT_SETTING = "messages_per_second"
BUSINESS_APP_THROUGHPUT = 20
STANDARD_THROUGHPUT = 80
HIGH_THROUGHPUT = 1000


def choose_throughput(level: str, is_on_business_app: bool) -> int:
    """`level` is the Graph API's `throughput.level`, such as STANDARD or HIGH."""
    if is_on_business_app:
        return BUSINESS_APP_THROUGHPUT
    return HIGH_THROUGHPUT if level == "HIGH" else STANDARD_THROUGHPUT


def get_throughput(settings: Mapping[str, str]) -> int:
    """Return the throughput in a channel's `settings`, or the lowest if they have none."""
    return int(settings.get(THROUGHPUT_SETTING, BUSINESS_APP_THROUGHPUT))
