from alaorden.accounts.models import Member, Workspace
from alaorden.hooks import Hook

workspace_created: Hook[[Workspace]] = Hook()

# Arguments: the removed member, then the member who takes over their work.
member_removed: Hook[[Member, Member]] = Hook()
