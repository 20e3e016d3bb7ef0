"""Development tooling. Nothing in this package is shipped."""
