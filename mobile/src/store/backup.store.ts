// What this phone knows about each project's backup, and for which accounts backup is on.
import { sha256Schema } from "@kilosnap/core/api/backup";
import { z } from "zod";
import { create } from "zustand";
import { useSignedInAccount, type Account } from "./auth.store";
import { fileNameSchema } from "./file-name.types";
import type { Project } from "./project.types";
import { projectStore } from "./projects.store";
import { createRecordStore, createValueStore } from "./record-store";

export const checksumsSchema = z.record(fileNameSchema, sha256Schema);
export type Checksums = z.infer<typeof checksumsSchema>;

const backupRecordSchema = z.object({
  projectId: z.uuid(),
  /** Only this account uploads the project. An address outlives the deletion of its account; a user id does not. */
  ownerEmail: z.string(),
  /** `updatedAt` of the version that the server holds now. */
  remoteVersionMs: z.number().nullable(),
  /** `updatedAt` of the last local version that has been on the server. */
  syncedVersionMs: z.number().nullable(),
  /** By file name; files never change, so each is hashed once. */
  checksums: checksumsSchema,
  /** A tombstone: the project is deleted here, and the server has not been told yet. */
  isDeleted: z.boolean(),
});
export type BackupRecord = z.infer<typeof backupRecordSchema>;

export const backupRecordStore = createRecordStore({
  name: "backup",
  version: 1,
  schema: backupRecordSchema,
});

/** Creates the record, owned by `account`, when the project has none. */
export function updateBackupRecord(
  account: Account,
  projectId: string,
  changes: Partial<BackupRecord>,
): Promise<void> {
  const record = backupRecordStore.getRecord(projectId) ?? {
    projectId,
    ownerEmail: account.email,
    remoteVersionMs: null,
    syncedVersionMs: null,
    checksums: {},
    isDeleted: false,
  };
  return backupRecordStore.saveRecord(projectId, { ...record, ...changes });
}

export function listBackupRecords(account: Account): BackupRecord[] {
  return backupRecordStore.listRecords().filter((record) => record.ownerEmail === account.email);
}

/** Makes `account` the owner of every project without one, so that no later account uploads them. */
export async function claimProjects(account: Account): Promise<void> {
  const unownedProjects = projectStore.listRecords().filter(({ id }) => !backupRecordStore.getRecord(id));
  await Promise.all(unownedProjects.map(({ id }) => updateBackupRecord(account, id, {})));
}

export async function markBackupDeleted(projectId: string): Promise<void> {
  const record = backupRecordStore.getRecord(projectId);
  if (record) await backupRecordStore.saveRecord(projectId, { ...record, isDeleted: true });
}

function useRemoteVersion(projectId: string): number | null {
  return backupRecordStore.useStore((state) => state.records.get(projectId)?.remoteVersionMs ?? null);
}

/** Whether the server holds any version of the project. */
export function useHasBackup(projectId: string): boolean {
  return useRemoteVersion(projectId) !== null;
}

/** Whether the server holds exactly this version. */
export function useIsBackedUp(project: Project): boolean {
  return useRemoteVersion(project.id) === Date.parse(project.updatedAt);
}

const enabledUserIdsStore = createValueStore(
  { name: "backup-users", version: 1, schema: z.array(z.string()) },
  [],
);

export function isBackupOn({ userId }: Account): boolean {
  return enabledUserIdsStore.getValue().includes(userId);
}

export function setBackupOn({ userId }: Account, isOn: boolean): Promise<void> {
  const otherUserIds = enabledUserIdsStore.getValue().filter((other) => other !== userId);
  return enabledUserIdsStore.saveValue(isOn ? [...otherUserIds, userId] : otherUserIds);
}

export function useIsBackupOn(): boolean {
  const account = useSignedInAccount();
  return enabledUserIdsStore.useValue((userIds) => account !== null && userIds.includes(account.userId));
}

interface BackupActivity {
  /** Why the last sync left work undone. */
  failure: { error: unknown; projectTitle?: string } | null;
}

export const useBackupActivity = create<BackupActivity>(() => ({ failure: null }));
