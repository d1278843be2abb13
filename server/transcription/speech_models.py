"""The Moonshine models that can be selected, and where their files are."""

import tempfile
from dataclasses import dataclass
from pathlib import Path

from moonshine_voice import get_model_for_language, get_model_path, string_to_model_arch

from transcription.errors import SpeechModelError

LANGUAGE = "en"
BUNDLED_MODEL_NAME = "tiny"
DOWNLOADABLE_MODEL_NAMES = ("base", "small-streaming", "medium-streaming")


@dataclass(frozen=True)
class SpeechModel:
    name: str
    path: Path


def find_model(name: str, model_directory: Path) -> SpeechModel:
    """Return the installed model called `name`, without using the network."""
    if name == BUNDLED_MODEL_NAME:
        return SpeechModel(name, get_model_path("tiny-en"))
    if name not in DOWNLOADABLE_MODEL_NAMES:
        choices = ", ".join((BUNDLED_MODEL_NAME, *DOWNLOADABLE_MODEL_NAMES))
        raise SpeechModelError(f"SPEECH_MODEL is {name!r}; expected one of: {choices}.")
    path = model_directory / name
    if not path.is_dir():
        raise SpeechModelError(
            f"{path} does not exist. Run: manage.py download_speech_model {name}"
        )
    return SpeechModel(name, path)


def download_model(name: str, model_directory: Path) -> SpeechModel:
    """Download the model called `name` unless it is installed. A failure installs nothing."""
    path = model_directory / name
    if not path.is_dir():
        model_directory.mkdir(parents=True, exist_ok=True)
        with tempfile.TemporaryDirectory(dir=model_directory) as cache_directory:
            downloaded_path, _ = get_model_for_language(
                LANGUAGE, string_to_model_arch(name), cache_root=Path(cache_directory)
            )
            Path(downloaded_path).rename(path)
    return SpeechModel(name, path)
