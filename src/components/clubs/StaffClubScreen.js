import { useState } from "react";
import { useTranslation } from "react-i18next";

import { getClubAvailability } from "../../domain/deadlines";
import { useClubApplicants, useStaffClub } from "../../hooks/clubs/useClubs";
import { useNow } from "../../hooks/useNow";
import { deleteClub } from "../../services/clubs.service";
import { Banner } from "../Banner";
import { EmptyState } from "../EmptyState";
import { PagedList } from "../PagedList";
import { DetailState } from "../school/DetailState";
import { ConnectionBanner, RecordMenu } from "../school/StaffParts";
import { Screen } from "../Screen";
import { SegmentedControl } from "../SegmentedControl";
import { ApplicantCard } from "./ApplicantCard";
import { ClubSummary } from "./ClubParts";

const STATUSES = ["pending", "accepted", "rejected"];

function ClubReview({ club }) {
  const { t } = useTranslation("clubs");
  const now = useNow();
  const [status, setStatus] = useState("pending");
  const applicantsQuery = useClubApplicants(club.id, status);
  const isFull = getClubAvailability(club, now) === "full";
  const options = STATUSES.map((value) => ({
    value,
    label: `${t(`filter.${value}`)} ${club[`${value}Count`]}`,
  }));

  return (
    <Screen
      isScrollable={false}
      title={t("title")}
      actions={
        <RecordMenu resource="clubs" id={club.id} title={club.name} deleteRecord={deleteClub} />
      }
    >
      <PagedList
        query={applicantsQuery}
        keyExtractor={({ application }) => application.id}
        header={
          <>
            <ConnectionBanner />
            <ClubSummary club={club} now={now} />
            {isFull && club.pendingCount > 0 && <Banner tone="exam" message={t("fullHint")} />}
            <SegmentedControl
              label={t("filter.label")}
              options={options}
              value={status}
              onChange={setStatus}
            />
          </>
        }
        empty={<EmptyState icon="people" tone="school" title={t(`noApplicants.${status}`)} />}
        renderItem={({ item }) => (
          // The key resets a recycled row, whose decision state belongs to another applicant.
          <ApplicantCard key={item.application.id} {...item} isClubFull={isFull} now={now} />
        )}
      />
    </Screen>
  );
}

export function StaffClubScreen({ id }) {
  const { t } = useTranslation("clubs");

  return (
    <DetailState query={useStaffClub(id)} title={t("title")}>
      {(club) => <ClubReview club={club} />}
    </DetailState>
  );
}
