"""The checks that the items of every drafter go through."""
