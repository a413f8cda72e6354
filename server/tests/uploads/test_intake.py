from datetime import timedelta
from io import BytesIO
from uuid import uuid4

import pytest
from httpx import AsyncClient
from PIL import Image

from bellnote.media import MediaStore
from bellnote.request_limits import MEGABYTE
from tests.fakes import FakeClock, FakeJobQueue
from tests.uploads.factories import (
    create_numbered_pdf,
    create_pdf,
    create_photo,
    encode_image,
    post_upload,
)
from tests.uploads.image_files import create_image_pdf, create_jpeg_header, create_png_header

ORIENTATION_TAG = 0x0112
CAMERA_MODEL_TAG = 0x0110


NOISY_PHOTO = encode_image(Image.effect_noise((200, 200), 64))
REFUSED_FILES = {
    "over 10 MB": (create_photo() + bytes(10 * MEGABYTE), "image_too_large"),
    "64-megapixel PNG": (create_png_header(8_000, 8_000), "image_too_many_pixels"),
    "256-megapixel JPEG": (create_jpeg_header(16_000, 16_000), "image_too_many_pixels"),
    "64-megapixel progressive JPEG": (
        create_jpeg_header(8_000, 8_000, progressive=True),
        "image_too_many_pixels",
    ),
    "10 gigapixels": (create_png_header(100_000, 100_000), "image_too_many_pixels"),
    "64 megapixels in a PDF": (
        create_image_pdf(create_jpeg_header(8_000, 8_000)),
        "image_too_many_pixels",
    ),
    "64 megapixels in nested PDF forms": (
        create_image_pdf(create_jpeg_header(8_000, 8_000), form_depth=2),
        "image_too_many_pixels",
    ),
    "31 pages": (create_numbered_pdf(31), "too_many_pages"),
    "user password": (create_pdf(user_password="secret"), "pdf_password_protected"),
    "truncated PDF": (create_pdf()[:300], "file_damaged"),
    "truncated JPEG": (NOISY_PHOTO[: len(NOISY_PHOTO) // 2], "file_damaged"),
    "empty": (b"", "file_damaged"),
    "plain text": (b"just some text", "file_type_unsupported"),
    "GIF": (encode_image(Image.new("P", (8, 8)), "GIF"), "file_type_unsupported"),
    "HWPX": (b"PK\x03\x04mimetypeapplication/hwp+zip", "hwp_unsupported"),
}


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("case", REFUSED_FILES)
async def test_unusable_file_is_refused_with_its_reason(
    student_client: AsyncClient, case: str
) -> None:
    content, expected_code = REFUSED_FILES[case]

    response = await post_upload(student_client, content)

    assert response.json()["code"] == expected_code


async def test_refusal_names_the_file_at_fault(student_client: AsyncClient) -> None:
    response = await post_upload(
        student_client, create_pdf(), b"\xd0\xcf\x11\xe0", file_name="%EA%B3%BC%ED%95%99.hwp"
    )

    assert response.json()["code"] == "hwp_unsupported"
    assert response.json()["details"] == {"fileIndex": 1, "fileName": "과학.hwp"}


async def test_refused_upload_stores_nothing(
    student_client: AsyncClient, media_store: MediaStore
) -> None:
    await post_upload(student_client, create_pdf(), b"not a page")

    assert (await student_client.get("/uploads")).json()["items"] == []
    assert list(media_store.directory.rglob("*.pdf")) == []


async def test_page_limit_applies_to_all_files_together(student_client: AsyncClient) -> None:
    response = await post_upload(student_client, create_numbered_pdf(30), create_photo())

    assert response.json()["details"]["pageCount"] == 31


async def test_page_limit_names_the_longest_file(student_client: AsyncClient) -> None:
    response = await post_upload(student_client, create_photo(), create_numbered_pdf(30))

    assert response.json()["details"]["fileIndex"] == 1


async def test_200_megapixel_baseline_jpeg_is_accepted(student_client: AsyncClient) -> None:
    response = await post_upload(student_client, create_jpeg_header(16_320, 12_240))

    assert response.status_code == 201


async def test_request_over_100_megabytes_is_refused(student_client: AsyncClient) -> None:
    response = await post_upload(student_client, bytes(101 * MEGABYTE))

    assert response.status_code == 413


async def test_pdf_with_only_an_owner_password_is_accepted(student_client: AsyncClient) -> None:
    response = await post_upload(student_client, create_pdf(user_password=""))

    assert (response.status_code, response.json()["pages"]) == (201, 3)


async def fetch_stored_page(client: AsyncClient, content: bytes) -> Image.Image:
    upload = (await post_upload(client, content)).json()
    return Image.open(BytesIO((await client.get(f"/uploads/{upload['id']}/pages/1")).content))


async def test_stored_photo_is_upright_downscaled_and_without_exif(
    student_client: AsyncClient,
) -> None:
    exif = Image.Exif()
    exif.update({ORIENTATION_TAG: 6, CAMERA_MODEL_TAG: "Test phone"})

    page = await fetch_stored_page(
        student_client, encode_image(Image.new("RGB", (4000, 3000)), exif=exif)
    )

    assert page.size == (1500, 2000)
    assert dict(page.getexif()) == {}


@pytest.mark.parametrize(
    ("image", "image_format", "expected_color"),
    [
        (Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG", (255, 255, 255)),
        (Image.new("CMYK", (8, 8), (0, 0, 0, 255)), "JPEG", (0, 0, 0)),
        (Image.new("I;16", (8, 8), 32_768), "PNG", (128, 128, 128)),
    ],
    ids=["transparent", "CMYK", "16-bit"],
)
async def test_stored_photo_is_rgb(
    student_client: AsyncClient, image: Image.Image, image_format: str, expected_color: object
) -> None:
    page = await fetch_stored_page(student_client, encode_image(image, image_format))

    assert page.getpixel((0, 0)) == expected_color


async def test_resending_an_upload_id_queues_one_job(
    student_client: AsyncClient, job_queue: FakeJobQueue
) -> None:
    upload_id = str(uuid4())

    responses = [await post_upload(student_client, create_pdf(), id=upload_id) for _ in range(2)]

    assert [response.json()["id"] for response in responses] == [upload_id, upload_id]
    assert len(job_queue.messages) == 1


async def test_upload_id_of_another_student_is_refused(
    student_client: AsyncClient, other_student_client: AsyncClient
) -> None:
    upload = (await post_upload(student_client, create_pdf())).json()

    response = await post_upload(other_student_client, create_pdf(), id=upload["id"])

    assert response.json()["code"] == "upload_id_conflict"


async def test_daily_allowance_refuses_page_301_until_the_next_day(
    student_client: AsyncClient, clock: FakeClock
) -> None:
    pdf = create_numbered_pdf(30)
    for _ in range(10):
        await post_upload(student_client, pdf)

    refused = await post_upload(student_client, create_pdf())
    clock.advance(timedelta(days=1))
    accepted = await post_upload(student_client, create_pdf())

    assert refused.json()["code"] == "daily_upload_limit_reached"
    assert accepted.status_code == 201


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", ""), ("GET", "/pages/1"), ("POST", "/retry"), ("POST", "/dismiss"), ("DELETE", "")],
)
async def test_upload_of_another_student_is_not_found(
    student_client: AsyncClient, other_student_client: AsyncClient, method: str, path: str
) -> None:
    content = create_photo() if "pages" in path else create_pdf()
    upload = (await post_upload(student_client, content)).json()

    response = await other_student_client.request(method, f"/uploads/{upload['id']}{path}")

    assert response.status_code == 404


async def test_cancelling_removes_the_upload_and_its_files(
    student_client: AsyncClient, media_store: MediaStore
) -> None:
    upload = (await post_upload(student_client, create_pdf())).json()

    await student_client.delete(f"/uploads/{upload['id']}")

    assert (await student_client.get(f"/uploads/{upload['id']}")).status_code == 404
    assert list(media_store.directory.rglob("*.pdf")) == []
