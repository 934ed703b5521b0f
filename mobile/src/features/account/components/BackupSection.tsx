// Account: the backup toggle, its state, and Restore.
import { BACKUP_QUOTA_BYTES } from "@kilosnap/core/api/backup";
import { formatCount } from "@kilosnap/core/text";
import { useState } from "react";
import { Chip } from "../../../components/Chip";
import { ErrorText } from "../../../components/ErrorText";
import { ListRow } from "../../../components/ListRow";
import { Notice } from "../../../components/Notice";
import { ProgressBar } from "../../../components/ProgressBar";
import { Toggle } from "../../../components/Toggle";
import { usePendingBackupCount } from "../../../hooks/backup/usePendingBackupCount";
import { useRestore } from "../../../hooks/backup/useRestore";
import { useAdapters } from "../../../hooks/useAdapters";
import { useIsOnline } from "../../../hooks/useSystemState";
import { syncBackup } from "../../../services/backup/backup.service";
import { describeError } from "../../../services/errors";
import { showError } from "../../../services/toast.service";
import type { Account } from "../../../store/auth.store";
import { setBackupOn, useBackupActivity, useIsBackupOn } from "../../../store/backup.store";
import { BackupOffSheet } from "./BackupOffSheet";
import { SettingsSection } from "./SettingsSection";

const QUOTA_GB = BACKUP_QUOTA_BYTES / 1024 ** 3;

function BackupStatus({ account }: { account: Account }) {
  const adapters = useAdapters();
  const isOnline = useIsOnline();
  const failure = useBackupActivity((state) => state.failure);
  const pendingCount = usePendingBackupCount(account);
  const pending = formatCount(pendingCount, "project");

  if (pendingCount === 0) return <Notice icon="cloud-check-outline" message="Your backup is up to date." />;
  if (!isOnline)
    return <Notice icon="wifi-off" message={`${pending} will be backed up when you’re online.`} />;
  if (!failure) return <Notice icon="cloud-upload-outline" message={`Backing up ${pending}…`} />;

  const subject = failure.projectTitle === undefined ? pending : `“${failure.projectTitle}”`;
  return (
    <Notice
      icon="cloud-alert-outline"
      tone="warning"
      message={`${subject} couldn’t be backed up. ${describeError(failure.error)}`}
      action={{ label: "Retry", onPress: () => void syncBackup(adapters) }}
    />
  );
}

export function BackupSection({ account }: { account: Account }) {
  const isBackupOn = useIsBackupOn();
  const isOnline = useIsOnline();
  const restore = useRestore();
  const [isConfirmingOff, setIsConfirmingOff] = useState(false);

  function toggleBackup(isOn: boolean): void {
    if (isOn) setBackupOn(account, true).catch(showError);
    else setIsConfirmingOff(true);
  }

  function restoreFirst(): void {
    setIsConfirmingOff(false);
    restore.startRestore();
  }

  return (
    <SettingsSection title="Backup">
      <ListRow
        title="Back up my projects"
        subtitle={`Photos, clips and run figures are included; location tags are not. Up to ${QUOTA_GB} GB.`}
        trailing={<Toggle label="Back up my projects" value={isBackupOn} onChange={toggleBackup} />}
      />
      {isBackupOn && <BackupStatus account={account} />}
      <ListRow
        title={restore.isPending ? "Restoring…" : "Restore from backup"}
        subtitle={restore.resultMessage ?? "Nothing on this phone is removed."}
        trailing={
          restore.isPending ? (
            <Chip label="Stop" onPress={restore.stopRestore} />
          ) : (
            <Chip
              label={isOnline ? "Restore" : "Offline"}
              disabled={!isOnline}
              onPress={restore.startRestore}
            />
          )
        }
      />
      {restore.isPending && <ProgressBar label="Restore progress" fraction={restore.progress} />}
      <ErrorText message={restore.errorMessage} />
      {isConfirmingOff && (
        <BackupOffSheet
          account={account}
          onRestoreFirst={restoreFirst}
          onClose={() => setIsConfirmingOff(false)}
        />
      )}
    </SettingsSection>
  );
}
