"""Separates a NEIS dish string into its name and allergen codes.

Where digits can be read as part of the name or as codes, the reading that warns is used.
"""

import html
import re
from typing import NamedTuple

from bellnote.meals.schemas import MAX_ALLERGEN_CODE

DISH_SEPARATOR = re.compile(r"<\s*/?\s*br\s*/?\s*>|[\r\n]+", re.IGNORECASE)
NUMBER = re.compile(r"\d+")
NUMBER_GROUP = re.compile(r"(?P<space>\s*)[(（\[][\s.]*(?P<numbers>\d[\d.,·ㆍ\s]*)[)）\]]")
# The format before April 2022: "된장국5.6.13." A lone number needs its dot to count as a code.
TRAILING_NUMBERS = re.compile(r"(?<!\d)(?:\d+\.+ ?)+\d*(?=\W*$)")
# What NEIS appends to a name, in any of its formats.
NEIS_MARKER = re.compile(r"(?: \(\d[\d.]*\)|\d\.)$")
# Codes that a school typed into the name: "빵1.2.5./잼". Two separators rule out "1.5L" and "1/2".
TYPED_CODES = re.compile(r"(?<![\d.])(?:\d{1,2}[.,·ㆍ/] ?){2,}\d{0,2}(?![\dA-Za-z가-힣])")
CIRCLED_CODE = re.compile(r"[①-⑲]")


class Dish(NamedTuple):
    name: str
    allergens: list[int]


def is_allergen_code(digits: str) -> bool:
    return len(digits) <= 2 and 1 <= int(digits) <= MAX_ALLERGEN_CODE


def list_codes(text: str) -> list[int]:
    return [int(number) for number in NUMBER.findall(text) if is_allergen_code(number)]


def extract_group_codes(text: str) -> tuple[str, set[int]]:
    codes: set[int] = set()

    def remove_code_group(match: re.Match[str]) -> str:
        group_codes = list_codes(match["numbers"])
        is_attached_number = match["numbers"].strip().isdigit() and not match["space"]
        # In "배추김치(1) (9)" the codes follow, so the (1) is part of the name.
        if not group_codes or (is_attached_number and NEIS_MARKER.search(text, match.end())):
            return match[0]
        codes.update(group_codes)
        return ""

    return NUMBER_GROUP.sub(remove_code_group, text), codes


def extract_trailing_codes(text: str) -> tuple[str, set[int]]:
    match = TRAILING_NUMBERS.search(text)
    if match is None:
        return text, set()
    name = text[: match.start()]
    first, *others = NUMBER.findall(match[0])
    codes = set(list_codes(" ".join(others)))

    # The first number can begin with the name's own digits: "비타5005.6." is 비타500 with 5 and 6.
    suffixes = (first[-2:].removeprefix("0"), first[-1])
    first_code = next((digits for digits in suffixes if digits and is_allergen_code(digits)), "")
    if first_code:
        codes.add(int(first_code))
    # "배추김치19.13." is 19 and 13 out of order, or 배추김치1 with 9 and 13 in order.
    is_out_of_order = len(first) == 2 and others and int(first[1]) < int(others[0][:2]) < int(first)
    if is_out_of_order and name[-1:].isalpha() and is_allergen_code(first[1]):
        codes.add(int(first[1]))

    if not codes:
        return text, codes
    return name + first.removesuffix(first_code) + text[match.end() :], codes


def parse_dish(raw_dish: str) -> Dish:
    text = " ".join(raw_dish.split())
    name, codes = extract_group_codes(text)
    if not text.endswith(")") or not codes:
        name, trailing_codes = extract_trailing_codes(name)
        codes |= trailing_codes
    codes.update(list_codes(" ".join(TYPED_CODES.findall(name))))
    codes.update(ord(digit) - ord("①") + 1 for digit in CIRCLED_CODE.findall(name))
    return Dish(CIRCLED_CODE.sub("", name).strip() or text, sorted(codes))


def parse_menu(raw_menu: str) -> list[Dish]:
    raw_dishes = DISH_SEPARATOR.split(html.unescape(raw_menu))
    return [parse_dish(raw_dish) for raw_dish in raw_dishes if raw_dish.strip()]
