"""Prepares a photographed page for text recognition."""

from itertools import accumulate, pairwise
from statistics import pvariance

from PIL import Image, ImageChops, ImageFilter, ImageOps

ROW_COUNT = 10
# Even, so that a column edge lies on the centre line, which stays in place.
COLUMN_COUNT = 8
SLOPES = sorted((step / 100 for step in range(-20, 21)), key=abs)


def remove_shading(page: Image.Image) -> Image.Image:
    background = page.reduce(8).filter(ImageFilter.MaxFilter(5)).resize(page.size)
    return ImageOps.autocontrast(ImageOps.invert(ImageChops.subtract(background, page)))


def straighten_lines(page: Image.Image) -> Image.Image:
    """Undo the curve of a book page by shearing each cell of a grid until its text is level."""
    if page.width < COLUMN_COUNT or page.height < ROW_COUNT:
        return page
    xs = [page.width * index // COLUMN_COUNT for index in range(COLUMN_COUNT + 1)]
    ys = [page.height * index // ROW_COUNT for index in range(ROW_COUNT + 1)]
    source_ys = {y: trace_line(page, xs, y) for y in ys}
    mesh = []
    for top, bottom in pairwise(ys):
        for left, right in pairwise(xs):
            corners = [(left, top), (left, bottom), (right, bottom), (right, top)]
            source_quad = [value for x, y in corners for value in (x, source_ys[y][x])]
            mesh.append(((left, top, right, bottom), source_quad))
    return page.transform(
        page.size, Image.Transform.MESH, mesh, Image.Resampling.BICUBIC, fillcolor=255
    )


def trace_line(page: Image.Image, xs: list[int], center_y: int) -> dict[int, float]:
    """Return the y at each of `xs` of the text line that crosses the centre at `center_y`."""
    rises = [measure_slope(page, a, b, center_y) * (b - a) for a, b in pairwise(xs)]
    offsets = [0, *accumulate(rises)]
    center_offset = offsets[COLUMN_COUNT // 2]
    return {x: center_y + offset - center_offset for x, offset in zip(xs, offsets, strict=True)}


def measure_slope(page: Image.Image, left: int, right: int, center_y: int) -> float:
    """Return the slope at which the cell's rows separate best into ink and paper."""
    width, height = right - left, page.height // ROW_COUNT

    def measure_contrast(slope: float) -> float:
        top = center_y - height / 2 - slope * width / 2
        cell = page.transform(
            (width, height), Image.Transform.AFFINE, (1, 0, left, slope, 1, top), fillcolor=255
        )
        return pvariance(cell.resize((1, height), Image.Resampling.BOX).tobytes())

    return max(SLOPES, key=measure_contrast)
