from django.conf import settings

from drafting.builtin import draft_items
from drafting.language_model import LanguageModelDrafter
from drafting.schema import Drafter


def create_drafter() -> Drafter:
    """Return the language-model drafter if `DRAFTER_URL` is set, and else the built-in one."""
    if not settings.DRAFTER_URL:
        return draft_items
    return LanguageModelDrafter(
        base_url=settings.DRAFTER_URL,
        model=settings.DRAFTER_MODEL,
        api_key=settings.DRAFTER_API_KEY,
        timeout_sec=settings.DRAFTER_TIMEOUT_SEC,
    )
