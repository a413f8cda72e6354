"""Validation of uploaded photos and their conversion to page images."""

from collections.abc import Iterator
from contextlib import contextmanager
from io import BytesIO
from pathlib import Path
from typing import BinaryIO

from pi_heif import register_heif_opener
from PIL import Image, ImageOps

from bellnote.uploads.limits import MAX_IMAGE_PIXELS, MAX_PAGE_SIDE

register_heif_opener()
# Pillow's default of 89 megapixels would refuse photos from 200-megapixel phone cameras.
Image.MAX_IMAGE_PIXELS = MAX_IMAGE_PIXELS

# The JPEG plugin also opens MPO, which some phone cameras write.
IMAGE_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
JPEG_QUALITY = 82


@contextmanager
def open_image(source: Path | BinaryIO) -> Iterator[Image.Image]:
    with Image.open(source, formats=IMAGE_FORMATS) as image:
        yield image


def convert_photo(source: Path | BinaryIO) -> bytes:
    """Return an upright RGB JPEG of at most `MAX_PAGE_SIDE` pixels a side, without metadata."""
    with open_image(source) as photo:
        # A JPEG is then decoded at a fraction of its size: 60 MB, not 1.5 GB, for 200 megapixels.
        photo.draft("RGB", (MAX_PAGE_SIDE, MAX_PAGE_SIDE))
        photo.thumbnail((MAX_PAGE_SIDE, MAX_PAGE_SIDE))
        return encode_jpeg(ImageOps.exif_transpose(photo))


def encode_jpeg(image: Image.Image) -> bytes:
    if image.mode == "I;16":
        # `convert` clips 16-bit samples to white instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    foreground = image.convert("RGBA")
    # A new image carries none of the source's EXIF, XMP or comments.
    page = Image.new("RGB", image.size, "white")
    page.paste(foreground, mask=foreground)
    output = BytesIO()
    page.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
