"""Speech recognition. Plain Python with no database access."""
