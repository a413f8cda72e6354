import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { countAudienceStudents, isTargetSelected, toggleTarget } from "../../domain/audience";
import { useAudienceClasses } from "../../hooks/school/useAudienceClasses";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { Chip } from "../Chip";
import { Column, Row } from "../Layout";
import { ListGroup } from "../ListGroup";
import { ListRow, OptionRow } from "../ListRow";
import { QueryState } from "../QueryState";
import { Sheet } from "../Sheet";
import { FieldLabel, FieldMessage } from "../TextField";
import { formatAudience, formatTarget, joinLabels } from "./labels";

function GradeOptions({ grade, classes, audience, onChange }) {
  const { t } = useTranslation("notices");
  const gradeTarget = { grade, className: null, department: null };
  const targets = classes.map(({ className, department }) => ({ grade, className, department }));

  function renderChip(target, label, accessibleName) {
    return (
      <Chip
        key={label}
        tone="school"
        label={label}
        aria-label={accessibleName}
        isSelected={isTargetSelected(audience, target)}
        onPress={() => onChange(toggleTarget(audience, target))}
      />
    );
  }

  return (
    <Column gap="sm">
      <AppText variant="label">{formatTarget(gradeTarget)}</AppText>
      <Row wrap>
        {renderChip(gradeTarget, t("audience.allClasses"), t("audience.wholeGrade", { grade }))}
        {targets.map((target) =>
          renderChip(
            target,
            joinLabels(t("audience.className", { className: target.className }), target.department),
            formatTarget(target),
          ),
        )}
      </Row>
    </Column>
  );
}

function ClassOptions({ classes, audience, onChange }) {
  const { t } = useTranslation("notices");
  const grades = [...new Set(classes.map(({ grade }) => grade))];

  if (grades.length === 0) {
    return <AppText color="textSecondary">{t("audience.noClasses")}</AppText>;
  }
  return grades.map((grade) => (
    <GradeOptions
      key={grade}
      grade={grade}
      classes={classes.filter((schoolClass) => schoolClass.grade === grade)}
      audience={audience}
      onChange={onChange}
    />
  ));
}

/** Edits the form field `audience`: the whole school, or any grades and classes. */
export function AudienceField({ control }) {
  const { t } = useTranslation("notices");
  const classesQuery = useAudienceClasses();
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({
    control,
    name: "audience",
    rules: { validate: (value) => value !== null || t("audience.required") },
  });
  const { value: audience, onChange } = field;
  const summary = audience ? formatAudience(audience) : t("audience.choose");
  const studentCount =
    audience &&
    classesQuery.data &&
    t("audience.studentCount", { count: countAudienceStudents(audience, classesQuery.data) });

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <Column gap="xs">
      <FieldLabel>{t("audience.label")}</FieldLabel>
      <ListGroup>
        <ListRow
          aria-label={`${t("audience.label")}, ${summary}`}
          icon="people"
          tone="school"
          title={summary}
          subtitle={studentCount}
          onPress={openSheet}
        />
      </ListGroup>
      <FieldMessage error={fieldState.error?.message} />
      <Sheet
        visible={isOpen}
        title={t("audience.label")}
        subtitle={studentCount || t("audience.choose")}
        onClose={() => setIsOpen(false)}
        footer={<Button tone="school" label={t("common:done")} onPress={() => setIsOpen(false)} />}
      >
        <ListGroup>
          <OptionRow
            icon="school"
            tone="school"
            title={t("audience.school")}
            isSelected={audience?.length === 0}
            onPress={() => onChange([])}
          />
        </ListGroup>
        <QueryState query={classesQuery}>
          {(classes) => <ClassOptions classes={classes} audience={audience} onChange={onChange} />}
        </QueryState>
      </Sheet>
    </Column>
  );
}
