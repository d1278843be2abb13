"""The construction vocabulary, kept in the data files of this directory."""
