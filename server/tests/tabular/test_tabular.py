import datetime as dt
import io
import unicodedata
from collections.abc import Iterable

import openpyxl
import pytest

from bellnote.tabular.errors import TabularError
from bellnote.tabular.records import read_records
from bellnote.tabular.rows import Row, read_file_rows, read_pasted_rows
from bellnote.tabular.text import ENCODING_SAMPLE_SIZE

ALIASES = {"name": ["이름", "name"], "grade": ["학년", "grade"]}


def read_students(rows: Iterable[Row]) -> list[tuple[str, str]]:
    records = read_records(rows, ALIASES, lambda fields: "name" in fields)
    return [(record.get_value("name"), record.get_value("grade")) for record in records]


def create_xlsx(sheets: dict[str, list[list[object]]]) -> io.BytesIO:
    workbook = openpyxl.Workbook(write_only=True)
    for title, rows in sheets.items():
        sheet = workbook.create_sheet(title)
        for row in rows:
            sheet.append(row)
    stream = io.BytesIO()
    workbook.save(stream)
    stream.seek(0)
    return stream


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp949"])
def test_supported_encoding_is_decoded(encoding: str) -> None:
    stream = io.BytesIO("이름,학년\r\n김하늘,2\r\n".encode(encoding))

    assert read_students(read_file_rows(stream)) == [("김하늘", "2")]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-16-le", "utf-16-be", "cp949"])
def test_file_larger_than_the_encoding_sample_is_decoded(encoding: str) -> None:
    row_count = ENCODING_SAMPLE_SIZE // 8
    byte_order_mark = "" if encoding == "cp949" else "\ufeff"
    text = byte_order_mark + "이름,학년\n" + "김하늘,2\n" * row_count

    students = read_students(read_file_rows(io.BytesIO(text.encode(encoding))))

    assert students == [("김하늘", "2")] * row_count


@pytest.mark.parametrize("name", ["Guë Némé-Nuçgébö", "Zoé Han", "王明", "Mina"])
def test_utf8_wins_when_the_bytes_are_also_valid_cp949(name: str) -> None:
    stream = io.BytesIO(f"Name,Grade\n{name},2\nChloe Bae,2\nEthan Choi,1\n".encode())

    assert read_students(read_file_rows(stream))[0] == (name, "2")


@pytest.mark.parametrize("delimiter", [",", "\t", ";", "|"])
def test_delimiter_is_detected(delimiter: str) -> None:
    text = "이름,학년\n김하늘,2".replace(",", delimiter)

    assert read_students(read_pasted_rows(text)) == [("김하늘", "2")]


def test_commas_in_tab_separated_cells_stay_in_the_cell() -> None:
    text = "name\tgrade\nKim, Ha, Neul\t2\nLee, Bada\t3"

    assert read_students(read_pasted_rows(text)) == [("Kim, Ha, Neul", "2"), ("Lee, Bada", "3")]


def test_title_blank_rows_and_repeated_header_are_skipped() -> None:
    text = "2학년 명렬표\n\n학 년,NAME\n2,김하늘\n,\n학 년,NAME\n3,이바다"

    assert read_students(read_pasted_rows(text)) == [("김하늘", "2"), ("이바다", "3")]


def test_row_numbers_count_blank_rows() -> None:
    assert [row.number for row in read_pasted_rows("a,b\n\nc,d")] == [1, 3]


def test_decomposed_hangul_is_composed() -> None:
    text = unicodedata.normalize("NFD", "이름,학년\n김하늘,2")

    assert read_students(read_pasted_rows(text)) == [("김하늘", "2")]


def test_xlsx_numbers_and_dates_become_text() -> None:
    stream = create_xlsx({"Sheet": [[20315.0, dt.date(2027, 3, 2), None, 1.5]]})

    assert [row.cells for row in read_file_rows(stream)] == [["20315", "2027-03-02", "", "1.5"]]


def test_every_sheet_with_a_header_is_read() -> None:
    stream = create_xlsx(
        {
            "안내": [["작성 방법"]],
            "1반": [["이름", "학년"], ["김하늘", 2]],
            "2반": [["학년", "이름"], [3, "이바다"]],
        }
    )

    assert read_students(read_file_rows(stream)) == [("김하늘", "2"), ("이바다", "3")]


def test_table_without_a_header_is_refused() -> None:
    with pytest.raises(TabularError) as error:
        read_students(read_pasted_rows("김하늘,2"))

    assert error.value.reason == "header_not_found"


@pytest.mark.parametrize("content", [b"PK\x03\x04broken", b"\x89PNG\r\n\x1a\n\xff\xff", b"a,\x00b"])
def test_binary_content_is_refused(content: bytes) -> None:
    with pytest.raises(TabularError) as error:
        list(read_file_rows(io.BytesIO(content)))

    assert error.value.reason == "unreadable_file"


def test_xlsx_over_the_decompressed_limit_is_refused() -> None:
    stream = create_xlsx({"Sheet": [["이름"]]})

    with pytest.raises(TabularError) as error:
        list(read_file_rows(stream, max_xlsx_size=100))

    assert error.value.reason == "file_too_large"
