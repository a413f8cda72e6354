"""Small files that declare large images."""

import struct
import zlib
from io import BytesIO

import pypdfium2
from PIL import Image

from tests.uploads.factories import encode_image


def create_png_header(width: int, height: int) -> bytes:
    png = encode_image(Image.new("1", (1, 1)), "PNG")
    chunk = b"IHDR" + struct.pack(">II", width, height) + png[24:29]
    return png[:12] + chunk + struct.pack(">I", zlib.crc32(chunk)) + png[33:]


def create_jpeg_header(width: int, height: int, *, progressive: bool = False) -> bytes:
    jpeg = encode_image(Image.new("L", (300, 200)), progressive=progressive)
    return jpeg.replace(struct.pack(">HH", 200, 300), struct.pack(">HH", height, width), 1)


def create_image_pdf(jpeg: bytes, form_depth: int = 0) -> bytes:
    """Return one page that `jpeg` fills, inside `form_depth` nested form XObjects."""
    document = pypdfium2.PdfDocument.new()
    page = document.new_page(100, 100)
    image = pypdfium2.PdfImage.new(document)
    image.load_jpeg(BytesIO(jpeg), inline=True)
    image.set_matrix(pypdfium2.PdfMatrix().scale(100, 100))
    page.insert_obj(image)
    page.gen_content()
    for _ in range(form_depth):
        inner_document, document = document, pypdfium2.PdfDocument.new()
        page = document.new_page(100, 100)
        page.insert_obj(inner_document.page_as_xobject(0, document).as_pageobject())
        page.gen_content()
    output = BytesIO()
    document.save(output)
    return output.getvalue()
