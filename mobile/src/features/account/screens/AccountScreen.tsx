// Account: sign-in, backup, preferences, permissions and privacy.
import { Icon } from "../../../components/Icon";
import { ListRow } from "../../../components/ListRow";
import { Screen } from "../../../components/Screen";
import { useAppNavigation } from "../../../navigation/routes";
import { useSignedInAccount } from "../../../store/auth.store";
import { BackupSection } from "../components/BackupSection";
import { DeleteAccountRow } from "../components/DeleteAccountRow";
import { PermissionsSection } from "../components/PermissionsSection";
import { PreferencesSection } from "../components/PreferencesSection";
import { ProfileCard } from "../components/ProfileCard";
import { SettingsSection } from "../components/SettingsSection";

export function AccountScreen() {
  const navigation = useAppNavigation();
  const account = useSignedInAccount();
  return (
    <Screen title="Account">
      <ProfileCard account={account} />
      {account && <BackupSection account={account} />}
      <PreferencesSection />
      <PermissionsSection />
      <SettingsSection title="Your data">
        <ListRow
          icon="shield-lock-outline"
          title="Privacy"
          trailing={<Icon name="chevron-right" color="muted" />}
          onPress={() => navigation.navigate("Privacy")}
        />
        {account && <DeleteAccountRow account={account} />}
      </SettingsSection>
    </Screen>
  );
}
