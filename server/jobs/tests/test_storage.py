import os

from jobs import storage


def test_stored_file_and_the_directories_above_it_are_flushed(job, media_root, monkeypatch):
    flushed_inodes = set()
    monkeypatch.setattr(os, "fsync", lambda file: flushed_inodes.add(os.fstat(file).st_ino))
    source_path = media_root / "upload"
    source_path.write_bytes(b"audio")
    path = storage.get_job_directory(job) / "audio.m4a"

    storage.move_into_storage(source_path, path)

    stored_paths = [each for each in (path, *path.parents) if each.is_relative_to(media_root)]
    assert flushed_inodes == {each.stat().st_ino for each in stored_paths}
