import io

from openpyxl import Workbook
from openpyxl.cell.cell import ILLEGAL_CHARACTERS_RE
from openpyxl.styles import Font
from openpyxl.styles.numbers import FORMAT_TEXT
from openpyxl.utils import get_column_letter

from bellnote.accounts.schemas import SpreadsheetRow
from bellnote.users.models import Language

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
COLUMN_WIDTH = 20

# The roster import recognizes these labels, so an edited copy can be imported again.
COLUMN_LABELS = {
    "grade": {Language.KOREAN: "학년", Language.ENGLISH: "Grade"},
    "department": {Language.KOREAN: "학과", Language.ENGLISH: "Department"},
    "class_name": {Language.KOREAN: "반", Language.ENGLISH: "Class"},
    "student_number": {Language.KOREAN: "번호", Language.ENGLISH: "Number"},
    "display_name": {Language.KOREAN: "이름", Language.ENGLISH: "Name"},
    "login_id": {Language.KOREAN: "아이디", Language.ENGLISH: "Login ID"},
    "temporary_password": {
        Language.KOREAN: "임시 비밀번호",
        Language.ENGLISH: "Temporary password",
    },
}


def build_credential_spreadsheet(rows: list[SpreadsheetRow], language: Language) -> bytes:
    fields = [field for field in COLUMN_LABELS if any(getattr(row, field) for row in rows)]
    workbook = Workbook()
    sheet = workbook.worksheets[0]
    sheet.freeze_panes = "A2"
    for column_number, field in enumerate(fields, start=1):
        sheet.column_dimensions[get_column_letter(column_number)].width = COLUMN_WIDTH
        sheet.cell(1, column_number, COLUMN_LABELS[field][language]).font = Font(bold=True)
        for row_number, row in enumerate(rows, start=2):
            value = getattr(row, field)
            if isinstance(value, str):
                cell = sheet.cell(row_number, column_number, ILLEGAL_CHARACTERS_RE.sub("", value))
                # openpyxl would store a value that starts with "=" as a formula.
                cell.data_type = "s"
                cell.number_format = FORMAT_TEXT
            else:
                sheet.cell(row_number, column_number, value)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()
