// Account: deletes the account after a confirmation.
import { useState } from "react";
import { ConfirmSheet } from "../../../components/ConfirmSheet";
import { ListRow } from "../../../components/ListRow";
import { useDeleteAccount } from "../../../hooks/auth/useAccountMutations";
import { describeOptionalError } from "../../../services/errors";
import type { Account } from "../../../store/auth.store";

export function DeleteAccountRow({ account }: { account: Account }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteAccount(account);
  return (
    <>
      <ListRow
        icon="trash-can-outline"
        title="Delete account"
        color="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Delete your account?"
          message={`${account.email}, its backup and any reel in the making are removed from our server for good. Runs and projects on this phone stay.`}
          confirmLabel="Delete my account"
          isBusy={deletion.isPending}
          errorMessage={describeOptionalError(deletion.error)}
          onConfirm={deletion.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
