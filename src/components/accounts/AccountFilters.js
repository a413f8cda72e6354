import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ChipScroller } from "../Chip";
import { Row } from "../Layout";
import { ListGroup } from "../ListGroup";
import { OptionRow } from "../ListRow";
import { formatTarget } from "../school/labels";
import { Sheet } from "../Sheet";
import { STATUS_NAMES } from "./labels";

/** A chip that opens a choice among `options` ({value, label, description?}); the first is "all". */
function FilterChip({ title, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption =
    options.find((option) => JSON.stringify(option.value) === JSON.stringify(value)) ?? options[0];

  function selectOption(option) {
    setIsOpen(false);
    onChange(option.value);
  }

  return (
    <>
      <Chip
        role="button"
        tone="school"
        icon="chevron-down"
        label={selectedOption.label}
        isSelected={selectedOption !== options[0]}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <ListGroup role="radiogroup" aria-label={title}>
          {options.map((option) => (
            <OptionRow
              key={option.label}
              tone="school"
              title={option.label}
              subtitle={option.description}
              isSelected={option === selectedOption}
              onPress={() => selectOption(option)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}

/** `filters` is {role, status?, schoolClass?}; `classes` comes from the account summary. */
export function AccountFilters({ filters, classes, onChange }) {
  const { t } = useTranslation("accounts");
  const roleOptions = ["student", "staff"].map((role) => ({
    value: role,
    label: t(`roles.${role}`),
  }));
  const classOptions = classes.map(({ grade, className, department, ...counts }) => ({
    value: { grade, className, ...(department && { department }) },
    label: formatTarget({ grade, className, department }),
    description: t("summary.signedIn", counts),
  }));
  const statusOptions = STATUS_NAMES.map((status) => ({
    value: status,
    label: t(`status.${status}`),
  }));

  return (
    <ChipScroller>
      <Row>
        <FilterChip
          title={t("filters.role")}
          options={roleOptions}
          value={filters.role}
          onChange={(role) => onChange({ role })}
        />
        {filters.role === "student" && (
          <FilterChip
            title={t("fields.className")}
            options={[{ label: t("filters.allClasses") }, ...classOptions]}
            value={filters.schoolClass}
            onChange={(schoolClass) => onChange({ ...filters, schoolClass })}
          />
        )}
        <FilterChip
          title={t("filters.status")}
          options={[{ label: t("filters.allActive") }, ...statusOptions]}
          value={filters.status}
          onChange={(status) => onChange({ ...filters, status })}
        />
      </Row>
    </ChipScroller>
  );
}
