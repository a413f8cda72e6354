"""Files to upload, and a scripted model behind the mock provider."""

from collections.abc import Sequence
from io import BytesIO
from typing import Any

from fpdf import FPDF
from httpx import AsyncClient, Response
from PIL import Image

from tests.ai.mock_provider import ReceivedRequest, Reply, create_reply

HANDOUT_PAGES = [
    "Plant Nutrition\nPhotosynthesis is the process that is known as the source of plant sugar.",
    "Light Reactions\nThe thylakoid membrane is a surface that captures light energy.",
    "Carbon Fixation\nThe stroma is a fluid in which carbon dioxide becomes sugar.",
]


def create_pdf(pages: Sequence[str] = HANDOUT_PAGES, user_password: str | None = None) -> bytes:
    """With `user_password=""` the PDF has only an owner password."""
    pdf = FPDF()
    if user_password is not None:
        pdf.set_encryption(owner_password="owner-secret", user_password=user_password)
    pdf.set_font("Helvetica", size=12)
    for text in pages:
        pdf.add_page()
        pdf.multi_cell(w=0, h=8, text=text, align="L")
    return bytes(pdf.output())


def create_numbered_pdf(page_count: int) -> bytes:
    return create_pdf([f"Text of page {number}." for number in range(1, page_count + 1)])


def encode_image(image: Image.Image, image_format: str = "JPEG", **options: object) -> bytes:
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_photo() -> bytes:
    return encode_image(Image.new("RGB", (60, 80), "white"))


async def post_upload(
    client: AsyncClient, *contents: bytes, file_name: str = "handout", **fields: str
) -> Response:
    files = [("files", (file_name, content)) for content in contents]
    return await client.post("/uploads", files=files, data=fields)


def build_section(pages: Sequence[int], **overrides: object) -> dict[str, Any]:
    return {
        "unit_index": 0,
        "continues_previous_page": False,
        "heading": f"Section {pages[0]}",
        "body": f"Body {pages[0]}.",
        "tables": [],
        "flow": [],
        "exam_points": [f"Point {pages[0]}."],
        "standard_codes": [],
        "topic": "Photosynthesis",
        "source_pages": list(pages),
    } | overrides


def build_outline(**overrides: object) -> dict[str, Any]:
    unit = {"name": "Unit 1", "note_title": "Plants", "first_page": 1}
    return {"subject": "Biology", "course": None, "units": [unit]} | overrides


def get_batch_pages(request: ReceivedRequest) -> list[int]:
    """Return the pages of a sections request, or none for any other request."""
    if "candidate_standards" not in request.documents[0]:
        return []
    return [document["page"] for document in request.documents[1:]]


def create_valid_response(request: ReceivedRequest) -> Reply:
    """One section a page. The note's first question set, which follows, gets no questions."""
    if pages := get_batch_pages(request):
        sections = [build_section([page]) for page in pages]
        return create_reply({"sections": sections, "skipped_pages": []})
    is_outline_request = "courses" in request.documents[0]
    return create_reply(build_outline() if is_outline_request else {"questions": []})
