import { useState } from "react";
import { useTranslation } from "react-i18next";

import { buildTypicalWeek } from "../../domain/timetableMerge";
import { getRegularBells, listElectiveCells, toggleElectiveCell } from "../../domain/timetablePlan";
import { usePrefersDayList } from "../../hooks/timetable/usePrefersDayList";
import { useSubjectHue } from "../../hooks/useSubjectHue";
import { saveOverrides } from "../../services/timetable.service";
import { Chip } from "../Chip";
import { EmptyState } from "../EmptyState";
import { playSelectionHaptic } from "../haptics";
import { IconButton } from "../IconButton";
import { Row } from "../Layout";
import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";
import { DayList } from "./DayList";
import { ElectiveSheet } from "./ElectiveSheet";
import { joinParts } from "./slotText";
import { WeekGrid } from "./WeekGrid";

function ElectiveChip({ elective, isSelected, onPress }) {
  const hue = useSubjectHue(elective.name);
  return (
    <Chip role="radio" label={elective.name} tone={hue} isSelected={isSelected} onPress={onPress} />
  );
}

function SelectedElectiveCard({ elective, cellCount, onEdit }) {
  const { t } = useTranslation("timetable");
  const hue = useSubjectHue(elective.name);

  return (
    <ListGroup>
      <ListRow
        icon="hand-left"
        tone={hue}
        title={t("electives.tapCells", { name: elective.name })}
        subtitle={joinParts([elective.room, t("electives.cellCount", { count: cellCount })])}
        trailing={
          <IconButton
            icon="create-outline"
            label={t("electives.editNamed", { name: elective.name })}
            onPress={onEdit}
          />
        }
      />
    </ListGroup>
  );
}

/** Enter a subject once, then tap its cells. Each tap is saved at once. */
export function ElectiveEditor({ plan, days }) {
  const { t } = useTranslation("timetable");
  const WeekView = usePrefersDayList() ? DayList : WeekGrid;
  const [selectedId, setSelectedId] = useState(null);
  const [sheetMode, setSheetMode] = useState(null);
  const selectedElective = plan.electives.find(({ id }) => id === selectedId) ?? plan.electives[0];
  const variant = plan.hasClassTimetable ? "electives" : "manual";

  function toggleCell({ weekday }, { period }) {
    playSelectionHaptic();
    return saveOverrides([toggleElectiveCell(plan, selectedElective.id, { weekday, period })]);
  }

  function selectSavedElective(id) {
    setSelectedId(id);
    setSheetMode(null);
  }

  return (
    <>
      {selectedElective ? (
        <>
          <Row wrap>
            {plan.electives.map((elective) => (
              <ElectiveChip
                key={elective.id}
                elective={elective}
                isSelected={elective === selectedElective}
                onPress={() => setSelectedId(elective.id)}
              />
            ))}
            <Chip
              role="button"
              icon="add"
              label={t("electives.add")}
              onPress={() => setSheetMode("add")}
            />
          </Row>
          <SelectedElectiveCard
            elective={selectedElective}
            cellCount={listElectiveCells(plan, selectedElective.id).length}
            onEdit={() => setSheetMode("edit")}
          />
          <WeekView
            schoolDays={buildTypicalWeek(days, plan)}
            periods={getRegularBells(plan).periods}
            isCellSelected={(slot) => slot.electiveId === selectedElective.id}
            onPressCell={toggleCell}
          />
        </>
      ) : (
        <EmptyState
          icon="star"
          tone="timetable"
          title={t(`${variant}.emptyTitle`)}
          message={t("electives.emptyMessage")}
          actionLabel={t("electives.add")}
          actionIcon="add"
          onAction={() => setSheetMode("add")}
        />
      )}
      {sheetMode && (
        <ElectiveSheet
          plan={plan}
          elective={sheetMode === "edit" ? selectedElective : undefined}
          onSaved={selectSavedElective}
          onClose={() => setSheetMode(null)}
        />
      )}
    </>
  );
}
