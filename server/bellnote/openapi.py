"""`python -m bellnote.openapi [OUTPUT_PATH]` writes the OpenAPI document."""

import json
import sys
from pathlib import Path

from bellnote.main import create_api

OPENAPI_PATH = Path(__file__).resolve().parent.parent / "openapi.json"


def render_openapi_document() -> str:
    return json.dumps(create_api().openapi(), ensure_ascii=False, indent=2) + "\n"


if __name__ == "__main__":
    output_path = Path(sys.argv[1]) if len(sys.argv) > 1 else OPENAPI_PATH
    output_path.write_text(render_openapi_document(), encoding="utf-8")
