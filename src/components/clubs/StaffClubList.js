import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useStaffClubs } from "../../hooks/clubs/useClubs";
import { useNow } from "../../hooks/useNow";
import { Badge } from "../Badge";
import { EmptyState } from "../EmptyState";
import { PagedList } from "../PagedList";
import { APPLICATION_STYLES, AvailabilityBadge, ClubCard } from "./ClubParts";

export function StaffClubList() {
  const { t } = useTranslation("clubs");
  const now = useNow();

  function renderClub({ item: club }) {
    return (
      <ClubCard club={club} onPress={() => router.push(`/staff/clubs/${club.id}`)}>
        <AvailabilityBadge club={club} now={now} />
        {club.pendingCount > 0 && (
          <Badge
            {...APPLICATION_STYLES.pending}
            label={t("pendingCount", { count: club.pendingCount })}
          />
        )}
      </ClubCard>
    );
  }

  return (
    <PagedList
      query={useStaffClubs()}
      empty={
        <EmptyState
          icon="people"
          tone="school"
          title={t("empty.title")}
          message={t("empty.staff")}
        />
      }
      renderItem={renderClub}
    />
  );
}
