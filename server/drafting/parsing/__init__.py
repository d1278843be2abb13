"""Turns transcript segments into sentences of lexicon terms and measurements."""
