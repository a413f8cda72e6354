import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { getClubAvailability } from "../../domain/deadlines";
import { useClub } from "../../hooks/clubs/useClubs";
import { useUnsentWrite } from "../../hooks/school/useUnsentWrite";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useNow } from "../../hooks/useNow";
import { getErrorMessage } from "../../i18n/errors";
import { APPLICATION_WRITE, submitApplication } from "../../services/clubs.service";
import { getFieldRules } from "../../services/fieldRules";
import { showToast } from "../../store/overlay.store";
import { AppText } from "../AppText";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { Card } from "../Card";
import { FormTextField } from "../FormTextField";
import { Divider } from "../ListGroup";
import { DetailState } from "../school/DetailState";
import { LinkedText } from "../school/LinkedText";
import { UnsentBanner } from "../school/RecordParts";
import { Screen } from "../Screen";
import { SectionHeader } from "../SectionHeader";
import { APPLICATION_STYLES, ClubSummary } from "./ClubParts";

function StatusBanner({ application, unsentWrite, availability }) {
  const { t } = useTranslation("clubs");

  if (application) {
    const { status } = application;
    return (
      <Banner
        {...APPLICATION_STYLES[status]}
        title={t(`status.${status}`)}
        message={t(`statusMessage.${status}`)}
      />
    );
  }
  if (unsentWrite) {
    return <UnsentBanner namespace="clubs" write={unsentWrite} />;
  }
  if (availability === "open") return null;
  const code = availability === "full" ? "club_full" : "club_deadline_passed";
  return <Banner tone="neutral" icon="lock-closed" message={t(`errors.${code}`)} />;
}

function ClubDetail({ club, onRefresh }) {
  const { t } = useTranslation("clubs");
  const now = useNow();
  const { control, formState, handleSubmit, reset } = useForm({ defaultValues: { note: "" } });
  const applying = useMutation({
    mutationFn: ({ note }) => submitApplication(club, note),
    onSuccess: ({ isSent }) => {
      reset();
      if (isSent) showToast(t("applied"));
    },
    onError: (error) => {
      showToast(getErrorMessage(error), "error");
      onRefresh();
    },
  });
  const latestWrite = useUnsentWrite(APPLICATION_WRITE, club.id);
  const unsentWrite = applying.isPending ? undefined : latestWrite;
  const availability = getClubAvailability(club, now);
  const sentNote = club.application?.note ?? unsentWrite?.payload.note;
  const canApply = availability === "open" && sentNote === undefined;
  useDiscardGuard(canApply && formState.isDirty);

  return (
    <Screen
      title={t("title")}
      onRefresh={onRefresh}
      footer={
        canApply && (
          <Button
            tone="school"
            label={t("apply")}
            isLoading={applying.isPending}
            onPress={handleSubmit((values) => applying.mutate(values))}
          />
        )
      }
    >
      <StatusBanner
        application={club.application}
        unsentWrite={unsentWrite}
        availability={availability}
      />
      <ClubSummary club={club} now={now}>
        {Boolean(club.description) && (
          <>
            <Divider />
            <LinkedText text={club.description} />
          </>
        )}
      </ClubSummary>
      {(canApply || sentNote) && <SectionHeader title={t("note.label")} />}
      {canApply && (
        <FormTextField
          multiline
          isLabelHidden
          control={control}
          name="note"
          label={t("note.label")}
          placeholder={t("note.placeholder")}
          hint={t("note.hint")}
          rules={getFieldRules("ClubApplicationInput", "note")}
        />
      )}
      {sentNote && (
        <Card>
          <AppText selectable>{sentNote}</AppText>
        </Card>
      )}
    </Screen>
  );
}

export function ClubScreen({ id }) {
  const { t } = useTranslation("clubs");
  const query = useClub(id);

  return (
    <DetailState query={query} title={t("title")}>
      {(club) => <ClubDetail club={club} onRefresh={query.refetch} />}
    </DetailState>
  );
}
