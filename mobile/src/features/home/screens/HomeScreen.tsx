// Home: the newest run with the main actions, then every run by month.
import type { Run } from "@kilosnap/core/runs/run";
import { FlashList } from "@shopify/flash-list";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/Button";
import { Chip } from "../../../components/Chip";
import { Row } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { StorageNotices } from "../../../components/StorageNotices";
import { Wordmark } from "../../../components/Wordmark";
import { useAppNavigation } from "../../../navigation/routes";
import { runStore, useRuns } from "../../../store/runs.store";
import { spacing } from "../../../theme/tokens";
import { NewRunsNotice } from "../../run-import/components/NewRunsNotice";
import { ImportSheet, RunSheet } from "../components/HomeSheets";
import { LatestRunCard } from "../components/LatestRunCard";
import { MonthHeader } from "../components/MonthHeader";
import { NoRuns } from "../components/NoRuns";
import { RunRow } from "../components/RunRow";
import { buildRunList } from "../run-list";

function HomeHeader({ latestRun }: { latestRun: Run }) {
  const navigation = useAppNavigation();
  return (
    <View style={styles.header}>
      <StorageNotices store={runStore} noun="run" />
      <NewRunsNotice />
      <LatestRunCard run={latestRun} />
      <Row wrap>
        <Button
          grow
          variant="secondary"
          icon="movie-open-outline"
          label="Make a reel"
          onPress={() => navigation.navigate("Tabs", { screen: "Reels", params: { runId: latestRun.id } })}
        />
        <Button
          grow
          variant="secondary"
          icon="calendar-month-outline"
          label="Monthly Recap"
          onPress={() => navigation.navigate("Recap")}
        />
      </Row>
    </View>
  );
}

export function HomeScreen() {
  const runs = useRuns();
  const items = useMemo(() => buildRunList(runs), [runs]);
  const [selectedRun, setSelectedRun] = useState<Run | null>(null);
  const [isImportSheetOpen, setIsImportSheetOpen] = useState(false);
  const [latestRun] = runs;

  if (latestRun === undefined) {
    return (
      <Screen title={<Wordmark />}>
        <StorageNotices store={runStore} noun="run" />
        <NewRunsNotice />
        <NoRuns />
      </Screen>
    );
  }

  return (
    <Screen
      title={<Wordmark />}
      layout="fill"
      actions={<Chip icon="plus" label="Import" onPress={() => setIsImportSheetOpen(true)} />}
    >
      <FlashList
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        ListHeaderComponent={<HomeHeader latestRun={latestRun} />}
        renderItem={({ item }) =>
          item.type === "month" ? (
            <MonthHeader month={item} />
          ) : (
            <RunRow run={item.run} onPress={() => setSelectedRun(item.run)} />
          )
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
      {selectedRun && <RunSheet run={selectedRun} onClose={() => setSelectedRun(null)} />}
      {isImportSheetOpen && <ImportSheet onClose={() => setIsImportSheetOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  header: { gap: spacing.md, paddingBottom: spacing.sm },
});
