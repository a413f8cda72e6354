import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { findLunchBreak, movePeriod, validateBellSchedule } from "../../domain/bellSchedule";
import { createStylesHook, SPACING } from "../../theme";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Column, Row } from "../Layout";
import { ListGroup } from "../ListGroup";
import { ListRow } from "../ListRow";
import { FieldMessage } from "../TextField";
import { formatPeriod, formatTimeRange } from "./slotText";
import { TimeField } from "./TimeField";

function PeriodRow({ period, error, isOpen, onToggle, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation("timetable");
  const title = formatPeriod(period.no);

  return (
    <View>
      <ListRow
        title={title}
        value={formatTimeRange(period)}
        aria-expanded={isOpen}
        trailing={
          <Icon name={isOpen ? "chevron-up" : "chevron-down"} size={18} color="textSecondary" />
        }
        onPress={onToggle}
        style={styles.row}
      />
      {(isOpen || error) && (
        <Column gap="md" style={styles.details}>
          {isOpen && (
            <>
              <TimeField
                label={t("bells.start")}
                value={period.start}
                onChange={(start) => onChange(movePeriod(period, start))}
              />
              <TimeField
                label={t("bells.end")}
                value={period.end}
                onChange={(end) => onChange({ ...period, end })}
              />
            </>
          )}
          {error && (
            <FieldMessage error={t(`bells.reasons.${error.reason}`, { ...error.previous })} />
          )}
        </Column>
      )}
    </View>
  );
}

function LunchRow({ lunchBreak }) {
  const styles = useStyles();
  const { t } = useTranslation("timetable");

  return (
    <Row wrap justify="center" style={styles.lunch}>
      <Icon name="restaurant" size={14} color="success" />
      <AppText variant="caption" weight="semibold" color="success">
        {t("bells.lunch")} {formatTimeRange(lunchBreak)}
      </AppText>
    </Row>
  );
}

/** Lists `periods` with their errors. A row opens to edit that period's start and end. */
export function BellPeriodList({ periods, onChange }) {
  const [openPeriodNumber, setOpenPeriodNumber] = useState(null);
  const errors = validateBellSchedule(periods);
  const lunchBreak = findLunchBreak(periods);

  function replacePeriod(changedPeriod) {
    onChange(periods.map((period) => (period.no === changedPeriod.no ? changedPeriod : period)));
  }

  return (
    <ListGroup>
      {periods.flatMap((period) => [
        <PeriodRow
          key={period.no}
          period={period}
          error={errors.find(({ no }) => no === period.no)}
          isOpen={period.no === openPeriodNumber}
          onToggle={() => setOpenPeriodNumber(period.no === openPeriodNumber ? null : period.no)}
          onChange={replacePeriod}
        />,
        period.no === lunchBreak?.afterPeriod && <LunchRow key="lunch" lunchBreak={lunchBreak} />,
      ])}
    </ListGroup>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  row: { minHeight: 48 },
  details: { paddingHorizontal: 14, paddingBottom: SPACING.md },
  lunch: { padding: SPACING.sm, backgroundColor: tones.success.tint },
}));
