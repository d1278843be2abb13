"""Drafts a scope of work from a transcript. Plain Python with no database access."""
