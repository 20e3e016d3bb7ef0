"""Random, expiring, single-use codes through which a person joins a workspace."""

import re
import secrets
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from alaorden.accounts.models import Invitation, Member, Role
from alaorden.accounts.registration import create_user
from alaorden.api.errors import ConflictError, FieldError
from alaorden.clock import get_now
from alaorden.database import db, get_in_workspace, insert_row
from alaorden.realtime.events import publish_change

INVITATION_LIFETIME = timedelta(days=7)
MAX_PENDING_INVITATIONS = 50
# 49 bits, without the characters that people confuse: 0, 1, I, L, O and U.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTVWXYZ"
CODE_LENGTH = 10


def list_pending_invitations(workspace_id: UUID) -> Sequence[Invitation]:
    return db.session.scalars(
        select(Invitation)
        .where(Invitation.workspace_id == workspace_id, Invitation.expires_at > get_now())
        .order_by(Invitation.created_at)
    ).all()


def create_invitation(workspace_id: UUID, name: str, role: Role) -> Invitation:
    if len(list_pending_invitations(workspace_id)) >= MAX_PENDING_INVITATIONS:
        raise ConflictError(
            "too_many_invitations", f"The limit is {MAX_PENDING_INVITATIONS} pending invitations"
        )
    publish_change(workspace_id, "invitations")
    return insert_row(
        Invitation(
            workspace_id=workspace_id,
            code="".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH)),
            name=name,
            role=role,
            expires_at=get_now() + INVITATION_LIFETIME,
        )
    )


def revoke_invitation(workspace_id: UUID, invitation_id: UUID) -> None:
    db.session.delete(get_in_workspace(Invitation, workspace_id, invitation_id))
    publish_change(workspace_id, "invitations")


def revoke_all_invitations(workspace_id: UUID) -> None:
    db.session.execute(delete(Invitation).where(Invitation.workspace_id == workspace_id))
    publish_change(workspace_id, "invitations")


def join_workspace(code: str, email: str, password: str, display_name: str) -> Member:
    """Redeem `code`, ignoring case and separators. A refused request leaves the code usable."""
    invitation = db.session.execute(
        delete(Invitation)
        .where(
            Invitation.code == re.sub(r"[\W_]", "", code).upper(),
            Invitation.expires_at > get_now(),
        )
        .returning(Invitation.workspace_id, Invitation.role)
    ).one_or_none()
    if invitation is None:
        raise FieldError("code", "invalid_invitation", "code is unknown, used or expired")
    workspace_id, role = invitation
    user = create_user(email, password)
    publish_change(workspace_id, "invitations")
    publish_change(workspace_id, "members")
    return insert_row(
        Member(workspace_id=workspace_id, user=user, role=role, display_name=display_name)
    )
