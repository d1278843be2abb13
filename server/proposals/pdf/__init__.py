"""Renders a proposal to PDF and page images. No database access."""
