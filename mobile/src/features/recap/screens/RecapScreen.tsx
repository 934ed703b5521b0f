// Monthly Recap: pick a month whose runs have videos.
import { TEMPLATES } from "@kilosnap/core/reels/templates";
import type { Run } from "@kilosnap/core/runs/run";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Notice } from "../../../components/Notice";
import { OnlineButton } from "../../../components/OnlineButton";
import { Screen } from "../../../components/Screen";
import { useMakeRecap, useRecapMonths } from "../../../hooks/reels/useRecap";
import { useRuns } from "../../../store/runs.store";
import { spacing } from "../../../theme/tokens";
import { LibraryAccessNotice } from "../../reels/components/LibraryAccessNotice";
import { LibraryGate } from "../../reels/components/LibraryGate";
import { RunRequiredState } from "../../reels/components/RunRequiredState";
import { UploadNote } from "../../reels/components/SubmitFooter";
import { TEMPLATE_SUMMARIES } from "../../reels/reel-text";
import { canMakeRecap, MonthCard } from "../components/MonthCard";

const { name: TITLE, minClips: MIN_RUN_COUNT } = TEMPLATES.recap;

function MonthPicker({ runs }: { runs: Run[] }) {
  const { months, videoQuery } = useRecapMonths(runs);
  const { makeRecap, isBusy } = useMakeRecap();
  const [chosenMonth, setChosenMonth] = useState<string>();
  const selected =
    months.find(({ month }) => month === chosenMonth) ?? months.find(canMakeRecap) ?? months[0];

  const footer = videoQuery.isSuccess && selected && (
    <>
      {!canMakeRecap(selected) && (
        <Notice
          icon="video-off-outline"
          tone="warning"
          message={`A recap needs at least ${MIN_RUN_COUNT} runs with videos filmed during them. ${selected.name} has ${selected.scenes.length || "none"}.`}
        />
      )}
      <OnlineButton
        label="Make recap"
        icon="creation"
        disabled={!canMakeRecap(selected)}
        isBusy={isBusy}
        onPress={() => makeRecap(selected)}
      />
      {canMakeRecap(selected) && <UploadNote />}
    </>
  );

  return (
    <Screen title={TITLE} layout={videoQuery.isSuccess ? "scroll" : "fill"} footer={footer}>
      <LibraryGate queries={[videoQuery]}>
        <AppText color="muted">{TEMPLATE_SUMMARIES.recap}</AppText>
        <LibraryAccessNotice />
        <View role="radiogroup" aria-label="Month" style={styles.months}>
          {months.map((month) => (
            <MonthCard
              key={month.month}
              month={month}
              isSelected={month === selected}
              onSelect={() => setChosenMonth(month.month)}
            />
          ))}
        </View>
      </LibraryGate>
    </Screen>
  );
}

export function RecapScreen() {
  const runs = useRuns();
  if (runs.length > 0) return <MonthPicker runs={runs} />;
  return (
    <Screen title={TITLE} layout="fill">
      <RunRequiredState templateId="recap" />
    </Screen>
  );
}

const styles = StyleSheet.create({ months: { gap: spacing.md } });
