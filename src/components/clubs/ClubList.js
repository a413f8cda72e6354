import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useClubs } from "../../hooks/clubs/useClubs";
import { useUnsentWrite } from "../../hooks/school/useUnsentWrite";
import { useNow } from "../../hooks/useNow";
import { APPLICATION_WRITE } from "../../services/clubs.service";
import { Badge } from "../Badge";
import { EmptyState } from "../EmptyState";
import { PagedList } from "../PagedList";
import { APPLICATION_STYLES, AvailabilityBadge, ClubCard } from "./ClubParts";

function StudentClubCard({ club, now }) {
  const { t } = useTranslation("clubs");
  const unsentWrite = useUnsentWrite(APPLICATION_WRITE, club.id);
  const status = club.application?.status ?? (unsentWrite && "unsent");

  return (
    <ClubCard club={club} onPress={() => router.push(`/student/clubs/${club.id}`)}>
      {status ? (
        <Badge {...APPLICATION_STYLES[status]} label={t(`status.${status}`)} />
      ) : (
        <AvailabilityBadge club={club} now={now} />
      )}
    </ClubCard>
  );
}

export function ClubList({ header }) {
  const { t } = useTranslation("clubs");
  const now = useNow();

  return (
    <PagedList
      query={useClubs()}
      header={header}
      empty={
        <EmptyState
          icon="people"
          tone="school"
          title={t("empty.title")}
          message={t("empty.student")}
        />
      }
      renderItem={({ item }) => <StudentClubCard club={item} now={now} />}
    />
  );
}
