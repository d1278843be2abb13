"""The built-in drafter: a lexicon finds candidate tasks, and small models choose among them."""

from drafting.builtin.drafter import draft_items

__all__ = ["draft_items"]
