// Plays a finished recording in a loop, and offers to use it or film again.
import { getPlayedRange } from "@kilosnap/core/reels/trim-range";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/Button";
import { FittedFrame } from "../../../components/FittedFrame";
import { Notice } from "../../../components/Notice";
import { Row } from "../../../components/Row";
import { usePlayback } from "../../../hooks/reels/usePlayback";
import type { RecordedTake } from "../../../hooks/reels/useRecordedTake";
import { usePermission } from "../../../hooks/usePermission";
import { useAppNavigation } from "../../../navigation/routes";
import type { MediaFile } from "../../../services/adapters/library.types";
import { spacing } from "../../../theme/tokens";
import { ClipVideo } from "../../reels/components/ClipVideo";
import { PlayToggle } from "../../reels/components/PlayToggle";

interface TakeReviewProps {
  file: MediaFile;
  take: RecordedTake;
  /** A KM Splits clip is filmed before its run exists, so it waits in the library to be matched. */
  isForLibraryOnly: boolean;
}

function SaveStatus({ take: { saveToLibrary }, isForLibraryOnly }: TakeReviewProps) {
  const permission = usePermission("library");
  if (saveToLibrary.isPending) return <Notice icon="download" message="Saving to Photos…" />;
  if (saveToLibrary.data === "saved") {
    const message = isForLibraryOnly
      ? "Saved to Photos. KM Splits finds it once you import this run."
      : "Saved to Photos";
    return <Notice icon="check-circle-outline" message={message} />;
  }
  const isDenied = saveToLibrary.data === "denied";
  return (
    <Notice
      icon="image-off-outline"
      tone="warning"
      message={`Not saved to Photos. ${isDenied ? "Access is off." : "Check that your phone has free space."}`}
      action={isDenied ? { label: "Allow", onPress: permission.changePermission } : undefined}
    />
  );
}

function ContinueButton({ file, take: { addToDraft, saveToLibrary }, isForLibraryOnly }: TakeReviewProps) {
  const navigation = useAppNavigation();
  if (!isForLibraryOnly) {
    const isBusy = addToDraft.isPending || saveToLibrary.isPending;
    return <Button grow label="Use this clip" isBusy={isBusy} onPress={() => addToDraft.mutate(file)} />;
  }
  if (saveToLibrary.data === "saved") return <Button grow label="Done" onPress={navigation.goBack} />;
  return (
    <Button
      grow
      label="Save to Photos"
      isBusy={saveToLibrary.isPending}
      onPress={() => saveToLibrary.mutate(file)}
    />
  );
}

export function TakeReview(props: TakeReviewProps) {
  const { file, take, isForLibraryOnly } = props;
  const playback = usePlayback(0, { isPlaying: true });
  const range = getPlayedRange(file);
  return (
    <View style={styles.review}>
      <FittedFrame>
        <ClipVideo
          uri={file.uri}
          playback={playback}
          endMs={range.endMs}
          isMuted
          contentFit="cover"
          onEnd={() => playback.playFrom(0)}
        />
        <PlayToggle playback={playback} range={range} />
      </FittedFrame>
      <SaveStatus {...props} />
      <Row wrap>
        <Button
          grow
          variant="secondary"
          label={isForLibraryOnly ? "Film another" : "Retake"}
          disabled={take.saveToLibrary.isPending || take.addToDraft.isPending}
          onPress={() => take.discardTake(file)}
        />
        <ContinueButton {...props} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  review: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
