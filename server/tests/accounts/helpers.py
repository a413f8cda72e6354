import io
from collections.abc import Mapping, Sequence
from typing import Any

from httpx import AsyncClient
from openpyxl import Workbook

Json = dict[str, Any]


def build_xlsx(sheets: Mapping[str, Sequence[Sequence[object]]]) -> bytes:
    workbook = Workbook(write_only=True)
    for title, rows in sheets.items():
        sheet = workbook.create_sheet(title)
        for row in rows:
            sheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


async def preview_roster(client: AsyncClient, text: str, academic_year: int | None = None) -> Json:
    body = {"text": text, "academicYear": academic_year}
    response = await client.post("/accounts/roster/text-preview", json=body)
    return response.raise_for_status().json()


async def apply_preview(client: AsyncClient, preview: Json) -> Json:
    rows = [row for row in preview["rows"] if row["action"] in ("create", "update")]
    body = {"academicYear": preview["academicYear"], "rows": rows}
    response = await client.post("/accounts/roster/batches", json=body)
    return response.raise_for_status().json()


async def import_roster(client: AsyncClient, text: str, academic_year: int | None = None) -> Json:
    return await apply_preview(client, await preview_roster(client, text, academic_year))


async def list_accounts(client: AsyncClient, **parameters: str | int) -> list[Json]:
    return (await client.get("/accounts", params=parameters)).raise_for_status().json()["items"]
