import { useState } from "react";
import { useTranslation } from "react-i18next";

import { buildBatchRows, buildRosterPlan } from "../../domain/rosterPlan";
import {
  createDeactivationBatches,
  createImportBatches,
} from "../../hooks/accounts/useAccountBatches";
import { confirmDiscard } from "../../hooks/useDiscardGuard";
import { useIsOnline } from "../../hooks/useIsOnline";
import { getErrorMessage } from "../../i18n/errors";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { Column } from "../Layout";
import { ListGroup } from "../ListGroup";
import { ConnectionBanner } from "../school/StaffParts";
import { Screen } from "../Screen";
import { SegmentedControl } from "../SegmentedControl";
import { SwitchRow } from "../SwitchRow";
import { FieldLabel } from "../TextField";
import { Tile, TileRow } from "../Tile";
import { NameMatchScreen } from "./NameMatchScreen";
import { RosterPreviewList } from "./RosterPreviewList";
import { RowChoiceSheet } from "./RowChoiceSheet";

const TILES = [
  { action: "create", icon: "person-add", tone: "success" },
  { action: "update", icon: "swap-horizontal", tone: "school" },
  { action: "unchanged", icon: "checkmark", tone: "neutral" },
];

function YearField({ preview, onChange }) {
  const { t } = useTranslation("accounts");

  return (
    <Column gap="xs">
      <FieldLabel>{t("preview.yearLabel")}</FieldLabel>
      <SegmentedControl
        label={t("preview.yearLabel")}
        options={preview.academicYearOptions.map((year) => ({ value: year, label: String(year) }))}
        value={preview.academicYear}
        onChange={onChange}
      />
    </Column>
  );
}

/** `previewing` is the mutation that loaded `preview`; it reloads it for another year. */
export function RosterPreviewScreen({ preview, previewing, onBack, onStart }) {
  const { t } = useTranslation("accounts");
  const isOnline = useIsOnline();
  const [choices, setChoices] = useState({});
  const [selectedIndex, setSelectedIndex] = useState(null);
  const [isDeactivating, setIsDeactivating] = useState(false);
  const [isReviewingNames, setIsReviewingNames] = useState(false);
  const plan = buildRosterPlan(preview, choices);
  const accountsById = Object.fromEntries(preview.accounts.map((account) => [account.id, account]));
  const { choose: undecidedRows, confirm: nameMatchRows, create, update } = plan.rowsByAction;
  const deactivatedIds = isDeactivating ? plan.leaverIds : [];
  const changeCount = create.length + update.length + deactivatedIds.length;

  async function discardChoices(proceed) {
    if (Object.keys(choices).length === 0 || (await confirmDiscard())) proceed();
  }

  function changeYear(academicYear) {
    discardChoices(() => previewing.mutate({ ...previewing.variables, academicYear }));
  }

  function recordChoice(choice) {
    const isAnsweringQuestion = plan.rows[selectedIndex].action === "choose";
    const nextRow = undecidedRows.find((row) => row.index !== selectedIndex);
    setChoices({ ...choices, [selectedIndex]: choice });
    setSelectedIndex(isAnsweringQuestion && nextRow ? nextRow.index : null);
  }

  function recordNameMatches(nameChoices) {
    setChoices({ ...choices, ...nameChoices });
    setIsReviewingNames(false);
  }

  function startImport() {
    onStart([
      ...createImportBatches(preview.academicYear, buildBatchRows(plan)),
      ...createDeactivationBatches(deactivatedIds),
    ]);
  }

  const header = (
    <Column gap="md">
      <ConnectionBanner />
      {previewing.error && <Banner tone="danger" message={getErrorMessage(previewing.error)} />}
      <TileRow>
        {TILES.map(({ action, ...tile }) => (
          <Tile
            key={action}
            value={plan.rowsByAction[action].length}
            label={t(`actions.${action}`)}
            {...tile}
          />
        ))}
      </TileRow>
      <YearField preview={preview} onChange={changeYear} />
      {plan.leaverIds.length > 0 && (
        <ListGroup>
          <SwitchRow
            title={t("preview.deactivate", { count: plan.leaverIds.length })}
            subtitle={t("preview.deactivateDescription")}
            value={isDeactivating}
            onChange={setIsDeactivating}
          />
        </ListGroup>
      )}
    </Column>
  );

  function getMainAction() {
    const question = { tone: "exam", icon: "help-circle" };
    if (undecidedRows.length > 0) {
      const label = t("preview.decide", { count: undecidedRows.length });
      return { ...question, label, onPress: () => setSelectedIndex(undecidedRows[0].index) };
    }
    if (nameMatchRows.length > 0) {
      const label = t("preview.reviewNames", { count: nameMatchRows.length });
      return { ...question, label, onPress: () => setIsReviewingNames(true) };
    }
    return {
      tone: "school",
      label: changeCount ? t("preview.submit", { count: changeCount }) : t("preview.noChanges"),
      disabled: !isOnline || changeCount === 0,
      onPress: startImport,
    };
  }

  if (isReviewingNames) {
    return (
      <NameMatchScreen
        rows={nameMatchRows}
        accountsById={accountsById}
        onBack={() => setIsReviewingNames(false)}
        onDecide={recordNameMatches}
      />
    );
  }
  return (
    <Screen
      isScrollable={false}
      title={t("preview.title")}
      subtitle={previewing.variables.file?.name}
      onBack={() => discardChoices(onBack)}
      footer={<Button isLoading={previewing.isPending} {...getMainAction()} />}
    >
      <RosterPreviewList
        plan={plan}
        errors={preview.errors}
        accountsById={accountsById}
        header={header}
        onSelectRow={setSelectedIndex}
      />
      {selectedIndex !== null && (
        <RowChoiceSheet
          plan={plan}
          row={plan.rows[selectedIndex]}
          accountsById={accountsById}
          onChoose={recordChoice}
          onClose={() => setSelectedIndex(null)}
        />
      )}
    </Screen>
  );
}
