// What leaves the phone and for how long. Health Connect's rationale link opens it too.
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Icon, type IconName } from "../../../components/Icon";
import { Row } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import type { ScreenProps } from "../../../navigation/routes";
import { spacing } from "../../../theme/tokens";

const TOPICS: { icon: IconName; title: string; text: string }[] = [
  {
    icon: "heart-pulse",
    title: "Health",
    text: "Kilosnap reads the times and distances of your runs to put them on your photos and reels, also in the background so it can remind you. It never writes to Health and never reads routes or heart rate.",
  },
  {
    icon: "cellphone-lock",
    title: "What stays on your phone",
    text: "Adding stats to a photo and reading a screenshot happen on your phone. Location tags are removed from every photo and clip before it is sent or exported.",
  },
  {
    icon: "movie-open-outline",
    title: "Reels and best cuts",
    text: "The clips or photos, and the run figures to draw, go to our server and are deleted when the work ends, within 30 minutes. A finished reel waits there until your phone has it, 7 days at most.",
  },
  {
    icon: "cloud-check-outline",
    title: "Backup",
    text: "With backup on, your projects, their media and their run figures stay on our server until you delete the project, turn backup off or delete your account.",
  },
  {
    icon: "account-circle-outline",
    title: "Your account",
    text: "We keep your e-mail address to sign you in, until you delete your account. Kilosnap shows no ads and sells no data.",
  },
];

export function PrivacyScreen({ navigation }: ScreenProps<"Privacy">) {
  return (
    <Screen title="Privacy">
      {TOPICS.map(({ icon, title, text }) => (
        <Card key={title} style={styles.card}>
          <Row>
            <Icon name={icon} color="accent" />
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
          </Row>
          <AppText color="muted">{text}</AppText>
        </Card>
      ))}
      <Button variant="secondary" label="Done" onPress={navigation.goBack} />
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
