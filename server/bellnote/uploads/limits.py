MEGABYTE = 1024 * 1024

MAX_IMAGE_BYTES = 10 * MEGABYTE
MAX_REQUEST_BYTES = 100 * MEGABYTE
MAX_PAGE_COUNT = 30
MAX_IMAGE_PIXELS = 250_000_000
# Ten full uploads in 24 hours; a student who scans every handout of a school day sends about 40.
DAILY_PAGE_ALLOWANCE = 300
# The largest side that providers accept in a request with many images.
MAX_PAGE_SIDE = 2000
