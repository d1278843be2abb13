"""Reading and writing rate cards as CSV."""
