"""Creates users and workspaces."""

from sqlalchemy import select
from werkzeug.security import generate_password_hash

from alaorden.accounts.hooks import workspace_created
from alaorden.accounts.models import Member, Role, User, Workspace
from alaorden.api.errors import FieldError
from alaorden.database import db, insert_row, lock_key


def find_user(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email == email))


def create_user(email: str, password: str) -> User:
    password_hash = generate_password_hash(password)
    lock_key(f"user:{email}")
    if find_user(email) is not None:
        raise FieldError("email", "email_taken", "A user with this email already exists")
    return insert_row(User(email=email, password_hash=password_hash))


def create_workspace(user: User, display_name: str, workspace_name: str) -> Member:
    """Create a workspace and return its first owner."""
    workspace = insert_row(Workspace(name=workspace_name, owner_id=user.id))
    owner = insert_row(
        Member(workspace=workspace, user=user, role=Role.OWNER, display_name=display_name)
    )
    workspace_created.emit(workspace)
    return owner
