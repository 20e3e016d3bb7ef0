"""Users, workspaces, members and their sessions."""
