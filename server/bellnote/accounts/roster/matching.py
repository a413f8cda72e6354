"""Decides which existing account, if any, each roster entry denotes.

A wrong match gives one student another's account, so an entry is matched only where the account
and the entry identify each other uniquely. A name does not identify a student across years, since a
transfer student can share it with one who left. Staff choose in every other case.
"""

from collections import Counter, defaultdict
from collections.abc import Callable
from dataclasses import dataclass, field
from uuid import UUID

from bellnote.accounts.roster.entries import RosterEntry
from bellnote.accounts.roster.schemas import RowAction
from bellnote.accounts.schemas import Account, StudentFields


@dataclass(frozen=True)
class Match:
    action: RowAction
    account: Account | None = None
    candidates: list[Account] = field(default_factory=list)
    suggested_account: Account | None = None


def get_name_key(name: str) -> str:
    return "".join(name.split()).casefold()


def is_same_class(account: Account, fields: StudentFields) -> bool:
    return (account.grade, account.class_name) == (fields.grade, fields.class_name) and (
        account.department == fields.department or None in (account.department, fields.department)
    )


def is_same_student(account: Account, fields: StudentFields) -> bool:
    return (
        get_name_key(account.display_name) == get_name_key(fields.display_name)
        and is_same_class(account, fields)
        and account.student_number == fields.student_number
    )


def get_expected_grade(account: Account, academic_year: int) -> int:
    return (account.grade or 0) + academic_year - (account.academic_year or academic_year)


class RosterMatcher:
    def __init__(
        self, entries: list[RosterEntry], accounts: list[Account], academic_year: int
    ) -> None:
        self.entries = entries
        self.academic_year = academic_year
        self.listed_classes = {(entry.fields.grade, entry.fields.class_name) for entry in entries}
        self.matched_accounts: dict[RosterEntry, Account] = {}
        self.matched_ids: set[UUID] = set()
        self.accounts_by_login_id = {account.login_id: account for account in accounts}
        self.accounts_by_name: dict[str, list[Account]] = defaultdict(list)
        self.accounts_by_position: dict[object, list[Account]] = defaultdict(list)
        for account in accounts:
            self.accounts_by_name[get_name_key(account.display_name)].append(account)
            position = (account.grade, account.class_name, account.student_number)
            self.accounts_by_position[position].append(account)
        self.existing_classes = {
            (account.grade, account.class_name)
            for account in accounts
            if self._is_in_roster_year(account)
        }

    def match_entries(self) -> list[Match]:
        """Return one Match per entry. The rules run from the strongest evidence to the weakest."""
        for entry in self.entries:
            if login_id_owners := self._find_namesakes(entry, self._has_login_id):
                self._record_match(entry, login_id_owners[0])
        for entry in self._list_unmatched_entries():
            if identical_accounts := self._find_namesakes(entry, self._is_identical):
                self._record_match(entry, identical_accounts[0])
        for rule in (self._lacks_only_a_number, self._had_previous_position):
            self._match_unique_pairs(rule)
        identified_entries = set(self.matched_accounts)
        self._match_unique_pairs(self._is_promoted)
        return [self._build_match(entry, entry in identified_entries) for entry in self.entries]

    def _is_in_roster_year(self, account: Account) -> bool:
        return account.academic_year in (None, self.academic_year)

    def _has_login_id(self, account: Account, entry: RosterEntry) -> bool:
        return account.is_active and account.login_id == entry.login_id

    def _is_identical(self, account: Account, entry: RosterEntry) -> bool:
        return self._is_in_roster_year(account) and is_same_student(account, entry.fields)

    def _lacks_only_a_number(self, account: Account, entry: RosterEntry) -> bool:
        return (
            self._is_in_roster_year(account)
            and is_same_class(account, entry.fields)
            and None in (account.student_number, entry.fields.student_number)
        )

    def _is_promoted(self, account: Account, entry: RosterEntry) -> bool:
        previous = entry.previous_position
        return (
            not self._is_in_roster_year(account)
            and get_expected_grade(account, self.academic_year) == entry.fields.grade
            and previous.class_name in (None, account.class_name)
        )

    def _had_previous_position(self, account: Account, entry: RosterEntry) -> bool:
        previous = entry.previous_position
        return (
            self._is_promoted(account, entry)
            and previous.class_name is not None
            and previous.number in (None, account.student_number)
        )

    def _is_probable_namesake(self, account: Account, entry: RosterEntry) -> bool:
        fields = entry.fields
        if not self._is_in_roster_year(account):
            # An identical row of another year suggests that `academic_year` is wrong.
            is_next_grade = get_expected_grade(account, self.academic_year) == fields.grade
            return is_next_grade or is_same_student(account, fields)
        # The account is missing from its listed class, or the entry joins an existing class.
        return account.grade == fields.grade and (
            (account.grade, account.class_name) in self.listed_classes
            or (fields.grade, fields.class_name) in self.existing_classes
        )

    def _list_unmatched_entries(self) -> list[RosterEntry]:
        return [entry for entry in self.entries if entry not in self.matched_accounts]

    def _find_namesakes(
        self, entry: RosterEntry, rule: Callable[[Account, RosterEntry], bool]
    ) -> list[Account]:
        namesakes = self.accounts_by_name[get_name_key(entry.fields.display_name)]
        return [item for item in namesakes if item.id not in self.matched_ids and rule(item, entry)]

    def _find_login_id_owners(self, entry: RosterEntry) -> list[Account]:
        """Sorting one column of a spreadsheet puts a login ID beside another student's name."""
        account = self.accounts_by_login_id.get(entry.login_id or "")
        return [account] if account and account.id not in self.matched_ids else []

    def _find_number_holders(self, fields: StudentFields) -> list[Account]:
        """Return the accounts with this class and number, whose name may have been corrected."""
        position = (fields.grade, fields.class_name, fields.student_number)
        return [
            account
            for account in self.accounts_by_position[position]
            if fields.student_number is not None
            and account.id not in self.matched_ids
            and account.is_active
            and self._is_in_roster_year(account)
            and is_same_class(account, fields)
        ]

    def _record_match(self, entry: RosterEntry, account: Account) -> None:
        self.matched_accounts[entry] = account
        self.matched_ids.add(account.id)

    def _match_unique_pairs(self, rule: Callable[[Account, RosterEntry], bool]) -> None:
        candidates = {
            entry: self._find_namesakes(entry, rule) for entry in self._list_unmatched_entries()
        }
        entry_counts = Counter(item.id for accounts in candidates.values() for item in accounts)
        for entry, accounts in candidates.items():
            if len(accounts) == 1 and entry_counts[accounts[0].id] == 1 and accounts[0].is_active:
                self._record_match(entry, accounts[0])

    def _build_match(self, entry: RosterEntry, is_identified: bool) -> Match:
        if account := self.matched_accounts.get(entry):
            if not self._needs_update(account, entry):
                return Match("unchanged", account)
            if is_identified:
                return Match("update", account, [account])
            return Match("choose", candidates=[account], suggested_account=account)
        probable_accounts = [
            *self._find_login_id_owners(entry),
            *self._find_namesakes(entry, self._is_probable_namesake),
            *self._find_number_holders(entry.fields),
        ]
        if probable_accounts:
            unique_accounts = {account.id: account for account in probable_accounts}
            return Match("choose", candidates=list(unique_accounts.values()))
        return Match("create", candidates=self._find_namesakes(entry, lambda *_: True))

    def _needs_update(self, account: Account, entry: RosterEntry) -> bool:
        # Last year's roster never moves a promoted student back.
        if (account.academic_year or 0) > self.academic_year:
            return False
        if self._is_identical(account, entry):
            return False
        # A list without numbers leaves the stored number in place.
        return not (
            self._lacks_only_a_number(account, entry)
            and entry.fields.student_number is None
            and account.display_name == entry.fields.display_name
        )
