from bellnote.request_limits import MEGABYTE

MAX_IMAGE_BYTES = 10 * MEGABYTE
MAX_IMAGE_PIXELS = 250_000_000
# For formats that cannot be decoded at a reduced size; WebP takes 12 bytes a pixel.
MAX_FULLY_DECODED_PIXELS = 52_000_000
MAX_REQUEST_BYTES = 100 * MEGABYTE
MAX_PAGE_COUNT = 30
# Ten full uploads a day.
DAILY_PAGE_ALLOWANCE = 300
MAX_SUBJECT_LENGTH = 40
