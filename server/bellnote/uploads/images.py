"""Conversion of photos to page images."""

from io import BytesIO
from math import ceil
from pathlib import Path

from pi_heif import register_heif_opener
from PIL import Image, ImageOps

from bellnote.uploads.limits import MAX_FULLY_DECODED_PIXELS, MAX_IMAGE_PIXELS

# The largest side that providers accept in a request with many images.
MAX_PAGE_SIDE = 2000
# The JPEG plugin also opens MPO, which some phone cameras write.
IMAGE_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
JPEG_QUALITY = 82

register_heif_opener()
# Pillow's default of 89 megapixels would refuse photos from 200-megapixel phone cameras.
Image.MAX_IMAGE_PIXELS = MAX_IMAGE_PIXELS


def get_pixel_limit(image: Image.Image) -> int:
    """Only a baseline JPEG can be decoded without holding all of its pixels in memory."""
    is_baseline_jpeg = image.format in {"JPEG", "MPO"} and not image.info.get("progressive")
    return MAX_IMAGE_PIXELS if is_baseline_jpeg else MAX_FULLY_DECODED_PIXELS


def convert_photo(path: Path) -> bytes:
    """Return an upright RGB JPEG of at most `MAX_PAGE_SIDE` pixels a side, without metadata."""
    with Image.open(path, formats=IMAGE_FORMATS) as photo:
        # A JPEG is then decoded at a fraction of its size: 60 MB, not 1.5 GB, for 200 megapixels.
        scale = min(MAX_PAGE_SIDE / max(photo.size), 1)
        photo.draft("RGB", (ceil(photo.width * scale), ceil(photo.height * scale)))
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
