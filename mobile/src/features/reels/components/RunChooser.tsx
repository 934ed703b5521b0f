// A chip that names the chosen run and opens the list of all runs.
import { formatDistanceWithUnit, formatDuration, formatRunStart } from "@kilosnap/core/runs/format";
import type { Run } from "@kilosnap/core/runs/run";
import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Chip } from "../../../components/Chip";
import { Icon } from "../../../components/Icon";
import { ListRow } from "../../../components/ListRow";
import { Sheet } from "../../../components/Sheet";
import { useRuns } from "../../../store/runs.store";
import { useSetting } from "../../../store/settings.store";
import { spacing } from "../../../theme/tokens";
import { describeRun } from "../reel-text";

export function RunChooser({ run, onChange }: { run: Run; onChange: (run: Run) => void }) {
  const runs = useRuns();
  const unit = useSetting("unit");
  const [isOpen, setIsOpen] = useState(false);

  function renderRun({ item }: { item: Run }) {
    return (
      <ListRow
        title={`${formatDistanceWithUnit(item.distanceM, unit)} in ${formatDuration(item.durationS)}`}
        subtitle={formatRunStart(item.startAt)}
        trailing={item.id === run.id && <Icon name="check-circle" color="accent" />}
        onPress={() => {
          setIsOpen(false);
          onChange(item);
        }}
      />
    );
  }

  return (
    <>
      <Chip
        label={describeRun(run, unit)}
        accessibilityLabel={`Change run, ${describeRun(run, unit)}`}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Choose a run" layout="fill" onClose={() => setIsOpen(false)}>
          <FlashList
            data={runs}
            keyExtractor={({ id }) => id}
            renderItem={renderRun}
            contentContainerStyle={styles.list}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: spacing.lg } });
