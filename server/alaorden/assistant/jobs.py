from alaorden.assistant.activity import delete_old_activity
from alaorden.jobs.background import define_tick


@define_tick(seconds=6 * 3600)
def prune_assistant_activity() -> None:
    delete_old_activity()
