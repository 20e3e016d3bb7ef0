"""Reads the business profile, for this and other features."""

from uuid import UUID

from sqlalchemy import select

from alaorden.company.models import Branch, CompanyProfile
from alaorden.database import db


def get_company_profile(workspace_id: UUID) -> CompanyProfile:
    return db.session.scalars(
        select(CompanyProfile).where(CompanyProfile.workspace_id == workspace_id)
    ).one()


def list_branches(workspace_id: UUID) -> list[Branch]:
    """Return the branches in the owner's order, with their hours loaded."""
    return list(
        db.session.scalars(
            select(Branch).where(Branch.workspace_id == workspace_id).order_by(Branch.order)
        )
    )
