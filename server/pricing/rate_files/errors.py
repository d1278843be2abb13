from config.errors import InvalidInputError


class RateFileError(InvalidInputError):
    """Refuses the whole file. `message` names the cause and the fix."""

    def __init__(self, message: str) -> None:
        super().__init__("file", message)


class RowError(Exception):
    """Skips one row. `str()` is the reason that the contractor sees."""
