"""Pages whose images take more memory than an ordinary conversion may use."""

import asyncio
import subprocess
import sys
from io import BytesIO
from pathlib import Path

import pytest
from httpx import AsyncClient
from PIL import Image

from bellnote.request_limits import MEGABYTE
from bellnote.uploads import conversion
from bellnote.uploads.conversion import PageSource, convert_pages
from bellnote.uploads.process_limits import run_limited_process
from tests.fixture_types import RunJobs
from tests.uploads.factories import create_pdf, encode_image, post_upload
from tests.uploads.image_files import create_image_pdf

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="memory is read from /proc")

GREY = (64, 64, 64)


def create_progressive_jpeg(side: int) -> bytes:
    """Decoding takes six bytes a pixel."""
    image = Image.new("RGB", (side, side), GREY)
    return encode_image(image, progressive=True, subsampling=0)


def write_pdf(path: Path, content: bytes) -> list[PageSource]:
    path.write_bytes(content)
    return [PageSource(path, 0)]


@pytest.fixture(scope="module")
def large_pdf() -> bytes:
    """Takes about 180 MB to render."""
    return create_image_pdf(create_progressive_jpeg(4_500), form_depth=1)


async def test_large_image_in_a_form_is_rendered(large_pdf: bytes, tmp_path: Path) -> None:
    [page] = await convert_pages(write_pdf(tmp_path / "large.pdf", large_pdf))

    assert Image.open(BytesIO(page.image)).getpixel((1000, 1000)) == GREY


async def test_page_over_the_memory_limit_fails_the_upload_with_its_reason(
    student_client: AsyncClient, run_jobs: RunJobs
) -> None:
    pdf = create_image_pdf(create_progressive_jpeg(7_000), form_depth=1)
    upload_id = (await post_upload(student_client, pdf)).json()["id"]

    await run_jobs()

    upload = (await student_client.get(f"/uploads/{upload_id}")).json()
    assert (upload["status"], upload["error"]) == ("failed", "image_too_many_pixels")


async def test_photo_at_the_pixel_limit_is_accepted(student_client: AsyncClient) -> None:
    photo = encode_image(Image.new("RGB", (7_200, 7_200), GREY), "WEBP", method=0)

    assert (await post_upload(student_client, photo)).status_code == 201


async def test_large_pages_at_once_are_allowed_512_megabytes_in_total(
    large_pdf: bytes, tmp_path: Path, monkeypatch: pytest.MonkeyPatch
) -> None:
    sources = write_pdf(tmp_path / "large.pdf", large_pdf)
    active_limits: list[int] = []
    totals: list[int] = []

    def record_limit(command: list[str], *, max_memory_bytes: int, timeout_seconds: int) -> None:
        active_limits.append(max_memory_bytes)
        totals.append(sum(active_limits))
        try:
            run_limited_process(
                command, max_memory_bytes=max_memory_bytes, timeout_seconds=timeout_seconds
            )
        finally:
            active_limits.remove(max_memory_bytes)

    monkeypatch.setattr(conversion, "run_limited_process", record_limit)

    await asyncio.gather(*(convert_pages(sources) for _ in range(3)))

    assert max(totals) <= 512 * MEGABYTE


async def test_ordinary_page_does_not_wait_for_a_large_one(tmp_path: Path) -> None:
    with conversion.large_process_lock:
        [page] = await convert_pages(write_pdf(tmp_path / "handout.pdf", create_pdf(["Leaves"])))

    assert page.text == "Leaves"


def test_process_that_hangs_is_ended_at_the_timeout() -> None:
    command = [sys.executable, "-c", "import signal; signal.pause()"]

    with pytest.raises(subprocess.TimeoutExpired):
        run_limited_process(command, max_memory_bytes=100 * MEGABYTE, timeout_seconds=0.1)
