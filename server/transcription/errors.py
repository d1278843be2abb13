class InvalidAudioError(Exception):
    """The audio cannot be used. The message is shown to the contractor."""


class EmptyAudioError(InvalidAudioError):
    def __init__(self) -> None:
        super().__init__("The recording is empty.")


class UndecodableAudioError(InvalidAudioError):
    def __init__(self) -> None:
        super().__init__("The recording is damaged or isn't an audio file.")


class AudioTooLongError(InvalidAudioError):
    def __init__(self, max_duration_sec: float) -> None:
        super().__init__(f"The recording is longer than {max_duration_sec / 60:g} minutes.")


class SpeechModelError(Exception):
    """The configured speech model is unknown or has not been downloaded."""
