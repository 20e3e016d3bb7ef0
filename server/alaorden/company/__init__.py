"""The business profile: company data, branches and opening hours."""
