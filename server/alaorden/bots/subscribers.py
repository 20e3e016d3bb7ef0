from alaorden.accounts.hooks import member_removed
from alaorden.accounts.models import Member
from alaorden.assistant.automation.bot_runner import register_bot_runner
from alaorden.bots.editing import invalidate_assign_steps
from alaorden.bots.runner import StoredBotRunner

register_bot_runner(StoredBotRunner())


@member_removed.subscribe
def invalidate_members_steps(member: Member, successor: Member) -> None:
    invalidate_assign_steps(member)
