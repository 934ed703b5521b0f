// Confirms turning backup off, after counting the projects that exist only on the server.
import { formatCount } from "@kilosnap/core/text";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { ErrorText } from "../../../components/ErrorText";
import { Notice } from "../../../components/Notice";
import { Sheet } from "../../../components/Sheet";
import { useBackupOff } from "../../../hooks/backup/useBackupOff";
import { describeOptionalError } from "../../../services/errors";
import type { Account } from "../../../store/auth.store";

interface BackupOffSheetProps {
  account: Account;
  onRestoreFirst: () => void;
  onClose: () => void;
}

export function BackupOffSheet({ account, onRestoreFirst, onClose }: BackupOffSheetProps) {
  const { serverOnlyCount, deletion } = useBackupOff(account);
  const count = serverOnlyCount.data ?? 0;

  return (
    <Sheet title="Turn backup off?" onClose={onClose}>
      <AppText color="muted">
        Your backup is deleted from our server. The projects on this phone stay.
      </AppText>
      {count > 0 && (
        <>
          <Notice
            icon="alert-outline"
            tone="warning"
            message={`You would lose ${formatCount(count, "project")} that this phone doesn’t have.`}
          />
          <Button label="Restore first" icon="cloud-download-outline" onPress={onRestoreFirst} />
        </>
      )}
      <ErrorText message={describeOptionalError(serverOnlyCount.error ?? deletion.error)} />
      {serverOnlyCount.isError ? (
        <Button label="Retry" onPress={serverOnlyCount.refetch} />
      ) : (
        <Button
          variant="danger"
          label="Turn off and delete backup"
          isBusy={serverOnlyCount.isPending || deletion.isPending}
          onPress={() => deletion.mutate(undefined, { onSuccess: onClose })}
        />
      )}
      <Button variant="secondary" label="Keep backup on" onPress={onClose} />
    </Sheet>
  );
}
