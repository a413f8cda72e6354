import io

import pytest

from bellnote.media import MediaStore, StorageUnavailableError


class FailingStream(io.BytesIO):
    def read(self, _size: int | None = -1) -> bytes:
        raise OSError("read failed")


@pytest.mark.parametrize("key", ["../outside", "/outside", "users/../..", ""])
def test_key_outside_the_directory_is_refused(media_store: MediaStore, key: str) -> None:
    with pytest.raises(ValueError, match="outside the media directory"):
        media_store.get_path(key)


async def test_failed_write_keeps_the_previous_content(media_store: MediaStore) -> None:
    await media_store.write("users/a/page", b"previous")

    with pytest.raises(StorageUnavailableError):
        await media_store.write("users/a/page", FailingStream())

    assert await media_store.read("users/a/page") == b"previous"
    assert len(list(media_store.get_path("users/a").iterdir())) == 1


async def test_delete_all_continues_after_a_key_that_fails(media_store: MediaStore) -> None:
    await media_store.write("users/a/page", b"a")
    await media_store.write("users/b/page", b"b")

    await media_store.delete_all(["users/a/page/under-a-file", "users/b"])

    assert not media_store.get_path("users/b").exists()
