// Connects the runs of a restored project to this phone's run list, without duplicating any.
import type { Run } from "@kilosnap/core/runs/run";
import type { Project } from "../../store/project.types";
import { runStore } from "../../store/runs.store";

function isSameRun(first: Run, second: Run): boolean {
  if (first.healthUuid !== undefined && first.healthUuid === second.healthUuid) return true;
  // A screenshot has no id, and another phone's health store may assign a new one.
  return (
    Math.abs(first.durationS - second.durationS) <= 1 &&
    Math.abs(first.distanceM - second.distanceM) <= 10 &&
    Math.abs(Date.parse(first.startAt) - Date.parse(second.startAt)) <= 60_000
  );
}

function findLocalRun(run: Run): Run | undefined {
  return runStore.getRecord(run.id) ?? runStore.listRecords().find((localRun) => isSameRun(localRun, run));
}

export async function addMissingRuns(runs: readonly Run[]): Promise<void> {
  for (const run of runs) {
    if (!findLocalRun(run)) await runStore.saveRecord(run.id, run);
  }
}

/** Replaces run ids with those of the same runs on this phone, so that corrections reach the project. */
export function linkToLocalRuns(project: Project): Project {
  const localIds = new Map(project.runs.map((run) => [run.id, findLocalRun(run)?.id]));
  const getLocalId = (runId: string) => localIds.get(runId) ?? runId;
  const linkRun = (run: Run): Run => ({ ...run, id: getLocalId(run.id) });

  if (project.type === "photo") return { ...project, runs: [linkRun(project.runs[0])] };
  const clips = project.edit.clips.map((clip) =>
    clip.runId ? { ...clip, runId: getLocalId(clip.runId) } : clip,
  );
  return { ...project, runs: project.runs.map(linkRun), edit: { ...project.edit, clips } };
}
