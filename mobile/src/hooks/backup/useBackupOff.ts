// What the confirmation for turning backup off needs: the count of server-only projects, and the action.
import { useMutation, useQuery } from "@tanstack/react-query";
import { INLINE_ERROR_META } from "../../query/queryClient";
import { queryKeys } from "../../query/queryKeys";
import { runSignedIn } from "../../services/auth/sign-in-gate.service";
import { countServerOnlyProjects, turnBackupOff } from "../../services/backup/backup.service";
import type { Account } from "../../store/auth.store";
import { useAdapters } from "../useAdapters";

export function useBackupOff(account: Account) {
  const adapters = useAdapters();
  const serverOnlyCount = useQuery({
    queryKey: queryKeys.remoteProjects(account.userId),
    queryFn: () => runSignedIn(() => countServerOnlyProjects(adapters)),
    gcTime: 0,
  });
  const deletion = useMutation({
    meta: INLINE_ERROR_META,
    mutationFn: () => runSignedIn(() => turnBackupOff(adapters, account)),
  });
  return { serverOnlyCount, deletion };
}
