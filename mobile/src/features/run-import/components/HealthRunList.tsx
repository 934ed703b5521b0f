// The health store's runs, ticked for import.
import { formatCount } from "@kilosnap/core/text";
import { FlashList } from "@shopify/flash-list";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Chip } from "../../../components/Chip";
import { Row } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { useRunSelection } from "../../../hooks/run-import/useHealthImport";
import { useReturnHome } from "../../../hooks/run-import/useReturnHome";
import type { ImportCandidate } from "../../../services/health/health-candidates";
import { HEALTH_READ_DAYS } from "../../../store/health-sync.store";
import { sizes, spacing } from "../../../theme/tokens";
import { HealthRunRow } from "./HealthRunRow";

export function HealthRunList({ title, candidates }: { title: string; candidates: ImportCandidate[] }) {
  const selection = useRunSelection(candidates);
  const { selectedIds, selectedCount, importRuns } = selection;
  useReturnHome(importRuns.isSuccess);

  const header = (
    <Row justify="space-between" style={styles.header}>
      <AppText variant="caption" color="muted">
        {formatCount(candidates.length, "run")} in the last {HEALTH_READ_DAYS} days
      </AppText>
      {selectedCount > 0 && <Chip label="Untick all" onPress={selection.clearSelection} />}
      {selectedCount === 0 && selection.offeredCount > 0 && (
        <Chip label="Tick all" onPress={selection.selectAll} />
      )}
    </Row>
  );
  const importButton = (
    <Button
      label={selectedCount > 0 ? `Import ${formatCount(selectedCount, "run")}` : "Done"}
      isBusy={importRuns.isPending}
      onPress={importRuns.mutate}
    />
  );

  return (
    <Screen title={title} layout="fill" footer={importButton}>
      <FlashList
        data={candidates}
        extraData={selectedIds}
        keyExtractor={({ run }) => run.healthUuid}
        ListHeaderComponent={header}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <HealthRunRow
            candidate={item}
            isSelected={selectedIds.includes(item.run.id)}
            onToggle={() => selection.toggleRun(item)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, marginBottom: spacing.xs },
  list: { paddingHorizontal: spacing.lg },
});
