// Cancels a project's job and returns to its editor.
import { useMutation } from "@tanstack/react-query";
import { useAppNavigation } from "../../navigation/routes";
import { cancelJob } from "../../services/jobs/job.service";
import { useAdapters } from "../useAdapters";

export function useCancelJob(projectId: string) {
  const adapters = useAdapters();
  const navigation = useAppNavigation();
  return useMutation({
    mutationFn() {
      const cancellation = cancelJob(adapters, projectId);
      // The stores change synchronously; waiting for their writes would show Job status without a job.
      navigation.replace("ReelEditor", { projectId });
      return cancellation;
    },
  });
}
