// Signing out and deleting the account.
import { useMutation } from "@tanstack/react-query";
import { INLINE_ERROR_META } from "../../query/queryClient";
import { deleteAccount, signOut } from "../../services/auth/auth.service";
import { runSignedIn } from "../../services/auth/sign-in-gate.service";
import { showSuccess } from "../../services/toast.service";
import type { Account } from "../../store/auth.store";
import { useAdapters } from "../useAdapters";

export function useSignOut() {
  const adapters = useAdapters();
  return useMutation({
    mutationFn: () => signOut(adapters),
    onSuccess: () => showSuccess("Signed out. Your projects stay on this phone."),
  });
}

export function useDeleteAccount(account: Account) {
  const adapters = useAdapters();
  return useMutation({
    meta: INLINE_ERROR_META,
    mutationFn: () => runSignedIn(() => deleteAccount(adapters, account)),
    onSuccess: () => showSuccess("Your account has been deleted."),
  });
}
