"""Request body limits, enforced by FastAPI while the body streams.

A route that accepts files raises its own limit: `@router.post(..., max_body_size=100 * MEGABYTE)`.
Every page converter process imports this module, so it imports nothing.
"""

MEGABYTE = 1024 * 1024
DEFAULT_MAX_BODY_SIZE = MEGABYTE
