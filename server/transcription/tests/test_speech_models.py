import pytest
from moonshine_voice import ModelArch

from transcription import speech_models
from transcription.errors import SpeechModelError
from transcription.speech_models import download_model, find_model


def test_unknown_model_lists_the_choices(tmp_path):
    with pytest.raises(SpeechModelError, match="expected one of: tiny, base"):
        find_model("huge", tmp_path)


def test_missing_model_names_the_download_command(tmp_path):
    with pytest.raises(SpeechModelError, match="download_speech_model medium-streaming"):
        find_model("medium-streaming", tmp_path)


def test_downloaded_model_is_found(tmp_path, monkeypatch):
    def write_model(language, architecture, *, cache_root):
        directory = cache_root / "model" / language
        directory.mkdir(parents=True)
        (directory / "encoder.ort").write_text(architecture.name)
        return str(directory), architecture

    monkeypatch.setattr(speech_models, "get_model_for_language", write_model)

    download_model("medium-streaming", tmp_path)

    model = find_model("medium-streaming", tmp_path)
    assert (model.path / "encoder.ort").read_text() == ModelArch.MEDIUM_STREAMING.name


def test_interrupted_download_installs_nothing(tmp_path, monkeypatch):
    def fail_midway(language, architecture, *, cache_root):
        (cache_root / "encoder.ort").write_text("partial")
        raise ConnectionError

    monkeypatch.setattr(speech_models, "get_model_for_language", fail_midway)

    with pytest.raises(ConnectionError):
        download_model("medium-streaming", tmp_path)

    assert list(tmp_path.iterdir()) == []
