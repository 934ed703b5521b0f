// Says what holds a job up, or whether the runner may leave.
import { Notice } from "../../../components/Notice";
import { usePermission } from "../../../hooks/usePermission";
import { useIsOnline } from "../../../hooks/useSystemState";
import { requireSignIn } from "../../../services/auth/sign-in-gate.service";
import { useSignedInAccount } from "../../../store/auth.store";
import type { ActiveStageName } from "../../../store/jobs.store";

interface JobNoticeProps {
  stageName: ActiveStageName;
  isUnreachable: boolean;
}

export function JobNotice({ stageName, isUnreachable }: JobNoticeProps) {
  const isOnline = useIsOnline();
  const isSignedIn = useSignedInAccount() !== null;
  const notifications = usePermission("notifier");

  if (!isOnline) {
    return <Notice icon="wifi-off" tone="warning" message="Offline. We’ll carry on when you’re connected." />;
  }
  if (!isSignedIn) {
    const action = { label: "Sign in", onPress: () => void requireSignIn() };
    return (
      <Notice icon="account-outline" tone="warning" message="Sign in to finish this reel." action={action} />
    );
  }
  if (isUnreachable) {
    return (
      <Notice icon="cloud-alert-outline" tone="warning" message="Kilosnap can’t be reached. Still trying…" />
    );
  }
  if (stageName === "preparing") {
    return <Notice icon="cellphone" message="Keep Kilosnap open while your clips are prepared." />;
  }
  if (notifications.state !== undefined && !notifications.isAllowed) {
    const action = { label: "Turn on", onPress: notifications.changePermission };
    return <Notice icon="bell-off-outline" message="Get a notification when it’s ready." action={action} />;
  }
  return <Notice icon="bell-outline" message="You can leave this screen. We’ll tell you when it’s ready." />;
}
