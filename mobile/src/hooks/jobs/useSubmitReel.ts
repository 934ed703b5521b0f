// Submits a saved reel project: signs in if needed, starts its job and opens Job status.
import { useMutation } from "@tanstack/react-query";
import { openOverTabs } from "../../navigation/openOverTabs";
import { requireSignIn } from "../../services/auth/sign-in-gate.service";
import { startJob } from "../../services/jobs/job.service";
import { useAdapters } from "../useAdapters";

export function useSubmitReel() {
  const adapters = useAdapters();
  return useMutation({
    async mutationFn(projectId: string) {
      if (!(await requireSignIn())) return;
      await startJob(adapters, projectId);
      // The editor leaves the stack, so that the edit cannot change while it renders.
      openOverTabs("JobStatus", projectId);
    },
  });
}
