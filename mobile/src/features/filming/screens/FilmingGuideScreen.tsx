// A template's filming guide: camera set-up, illustrated steps and Record.
import {
  drawGuideIllustration,
  GUIDE_ASPECT_RATIO,
  GUIDE_VIEW_BOX,
} from "@kilosnap/core/art/guide-illustrations";
import { TEMPLATES } from "@kilosnap/core/reels/templates";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Artwork } from "../../../components/Artwork";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Icon, type IconName } from "../../../components/Icon";
import { OnlineButton } from "../../../components/OnlineButton";
import { Row } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { useOpenTemplate } from "../../../hooks/reels/useOpenTemplate";
import type { ScreenProps } from "../../../navigation/routes";
import { spacing } from "../../../theme/tokens";
import { TEMPLATE_SUMMARIES } from "../../reels/reel-text";
import { getFilmingGuide } from "../filming-guides";

function SetupFact({ icon, label, value }: { icon: IconName; label: string; value: string }) {
  return (
    <Card accessible style={styles.fact}>
      <Icon name={icon} color="accent" />
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <AppText variant="strong">{value}</AppText>
    </Card>
  );
}

export function FilmingGuideScreen({ navigation, route }: ScreenProps<"FilmingGuide">) {
  const { templateId, runId, projectId } = route.params;
  const openTemplate = useOpenTemplate();
  const guide = getFilmingGuide(templateId);

  const footer = (
    <Row wrap>
      <OnlineButton
        grow
        variant="secondary"
        label={TEMPLATES[templateId].maxClips === 1 ? "Choose a clip" : "Choose clips"}
        // With a project, its editor is the screen beneath this one.
        onPress={() => (projectId ? navigation.goBack() : void openTemplate({ templateId, runId }))}
      />
      <Button
        grow
        icon="record-circle-outline"
        label="Record"
        onPress={() => navigation.navigate("Recorder", route.params)}
      />
    </Row>
  );

  return (
    <Screen title={TEMPLATES[templateId].name} footer={footer}>
      <AppText color="muted">{TEMPLATE_SUMMARIES[templateId]}</AppText>
      <Row wrap style={styles.facts}>
        <SetupFact icon="angle-acute" label="Angle" value={guide.angle} />
        <SetupFact icon="arrow-expand-horizontal" label="Distance" value={guide.distance} />
        <SetupFact icon="timer-outline" label="Length" value={guide.duration} />
      </Row>
      {guide.steps.map(({ illustration, title, text }, index) => (
        <Card key={title} style={styles.step}>
          <View style={styles.illustration}>
            <Artwork content={drawGuideIllustration(illustration)} viewBox={GUIDE_VIEW_BOX} />
          </View>
          <Row gap="md" style={styles.caption}>
            <AppText variant="display" color="accent" maxFontSizeMultiplier={1} style={styles.number}>
              {index + 1}
            </AppText>
            <View style={styles.text}>
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              <AppText color="muted">{text}</AppText>
            </View>
          </Row>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  facts: { alignItems: "stretch" },
  fact: { flexGrow: 1 },
  step: { padding: 0, overflow: "hidden" },
  illustration: { aspectRatio: GUIDE_ASPECT_RATIO },
  caption: { alignItems: "flex-start", padding: spacing.md },
  number: { width: 26, flexShrink: 0 },
  text: { flex: 1 },
});
