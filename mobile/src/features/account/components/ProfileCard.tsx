// Account: who is signed in, or the invitation to sign in.
import { StyleSheet } from "react-native";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { ListRow } from "../../../components/ListRow";
import { OnlineButton } from "../../../components/OnlineButton";
import { useSignOut } from "../../../hooks/auth/useAccountMutations";
import { requireSignIn } from "../../../services/auth/sign-in-gate.service";
import type { Account } from "../../../store/auth.store";
import { spacing } from "../../../theme/tokens";

export function ProfileCard({ account }: { account: Account | null }) {
  const signOut = useSignOut();
  return (
    <Card style={styles.card}>
      {account ? (
        <>
          <ListRow icon="account-circle" title={account.email} subtitle="Signed in" />
          <Button variant="secondary" label="Sign out" isBusy={signOut.isPending} onPress={signOut.mutate} />
        </>
      ) : (
        <>
          <ListRow
            icon="account-circle-outline"
            title="You’re not signed in"
            subtitle="Sign in for reels, best cuts, backup and restore."
          />
          <OnlineButton label="Sign in" onPress={requireSignIn} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, paddingTop: spacing.sm } });
