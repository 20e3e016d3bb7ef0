from alaorden.accounts.hooks import workspace_created
from alaorden.accounts.models import Workspace
from alaorden.company.models import CompanyProfile
from alaorden.database import insert_row


@workspace_created.subscribe
def create_company_profile(workspace: Workspace) -> None:
    insert_row(CompanyProfile(workspace=workspace))
