// A frame in the clip's own aspect ratio that takes the free height of a screen or sheet.
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { FittedFrame } from "../../../components/FittedFrame";
import { useClipFrame } from "../../../hooks/reels/useClipMedia";
import type { Clip } from "../../../store/reel-edit.types";

export function ClipStage({
  projectId,
  clip,
  children,
}: {
  projectId: string;
  clip: Clip;
  children: ReactNode;
}) {
  const { data: frame } = useClipFrame(projectId, { ...clip, trim: undefined });
  const aspectRatio = frame?.width && frame.height ? frame.width / frame.height : undefined;
  return (
    <View style={styles.stage}>
      <FittedFrame aspectRatio={aspectRatio}>{children}</FittedFrame>
    </View>
  );
}

const styles = StyleSheet.create({ stage: { flexGrow: 1, minHeight: 200 } });
