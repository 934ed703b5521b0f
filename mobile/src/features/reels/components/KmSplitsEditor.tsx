// KM Splits: one slot per completed kilometre, filled by capture time and open to changes.
import { formatDistanceWithUnit } from "@kilosnap/core/runs/format";
import { listKmSlots, type KmSlot } from "@kilosnap/core/runs/km-slots";
import type { Run } from "@kilosnap/core/runs/run";
import { useState } from "react";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { LoadingState } from "../../../components/LoadingState";
import { Notice } from "../../../components/Notice";
import { useKmSlotFill } from "../../../hooks/reels/useKmSlotFill";
import type { ReelDraft } from "../../../hooks/reels/useReelDraft";
import { useAppNavigation } from "../../../navigation/routes";
import { listSpareVideos } from "../../../services/reels/km-slot.service";
import { listSceneLengths } from "../../../services/reels/reel-length.service";
import { DraftScreen } from "./DraftScreen";
import { KmClipSheet } from "./KmClipSheet";
import { KmMatchSummary } from "./KmMatchSummary";
import { KmSlotRow } from "./KmSlotRow";
import { LastSceneCard } from "./LastSceneCard";
import { LibraryAccessNotice } from "./LibraryAccessNotice";
import { SubmitFooter } from "./SubmitFooter";
import { TrimSheet } from "./TrimSheet";

export function KmSplitsEditor({ draft, run }: { draft: ReelDraft; run: Run }) {
  const { project } = draft;
  const { clips, overlay } = project.edit;
  const navigation = useAppNavigation();
  const library = useKmSlotFill(draft, run);
  const [chosenSlot, setChosenSlot] = useState<KmSlot>();
  const [trimmedKm, setTrimmedKm] = useState<number>();

  const slots = listKmSlots(run);
  const sceneLengths = listSceneLengths(project.edit);
  const emptySlot = slots.find(({ km }) => !clips.some((clip) => clip.kmSlot === km));
  const trimmedClip = clips.find((clip) => clip.kmSlot === trimmedKm);
  const openAutoEdit = () => navigation.push("ReelEditor", { templateId: "autoedit", runId: run.id });

  if (slots.length === 0) {
    const message = `KM Splits joins one clip for each full kilometre, and this run is ${formatDistanceWithUnit(run.distanceM, "km")}.`;
    return (
      <DraftScreen project={project} layout="fill">
        <EmptyState icon="map-marker-distance" title="This run is under 1 km" message={message}>
          <Button label="Use Auto Edit" icon="creation" onPress={openAutoEdit} />
        </EmptyState>
      </DraftScreen>
    );
  }
  if (library.isFetching && clips.length === 0 && !chosenSlot) {
    return (
      <DraftScreen project={project} layout="fill">
        <LoadingState message="Matching your clips to each km…" />
      </DraftScreen>
    );
  }

  function renderSlot(slot: KmSlot) {
    const clipIndex = clips.findIndex((clip) => clip.kmSlot === slot.km);
    return (
      <KmSlotRow
        key={slot.km}
        project={project}
        slot={slot}
        clip={clips[clipIndex]}
        sceneLengthMs={sceneLengths[clipIndex] ?? 0}
        spareVideos={listSpareVideos(slot, clips, library.videos)}
        showsStats={overlay !== undefined && slot.km === slots.length}
        onChoose={() => setChosenSlot(slot)}
        onTrim={() => setTrimmedKm(slot.km)}
      />
    );
  }

  const footer = emptySlot ? (
    <Button
      variant="secondary"
      icon="plus"
      label={`Add a clip for km ${emptySlot.km}`}
      onPress={() => setChosenSlot(emptySlot)}
    />
  ) : (
    <SubmitFooter project={project} />
  );

  return (
    <DraftScreen project={project} footer={footer}>
      <KmMatchSummary run={run} slots={slots} clips={clips} />
      {emptySlot && <LibraryAccessNotice />}
      {library.isError && (
        <Notice
          icon="alert-circle-outline"
          tone="danger"
          message="Your videos didn’t load."
          action={{ label: "Retry", onPress: library.refetch }}
        />
      )}
      {slots.map(renderSlot)}
      {emptySlot && (
        <Notice
          icon="creation"
          message="Missed a km? Auto Edit works with what you have."
          action={{ label: "Auto Edit", onPress: openAutoEdit }}
        />
      )}
      <LastSceneCard draft={draft} />
      {chosenSlot && (
        <KmClipSheet
          draft={draft}
          slot={chosenSlot}
          hasSpareVideos={listSpareVideos(chosenSlot, clips, library.videos).length > 0}
          onClose={() => setChosenSlot(undefined)}
        />
      )}
      {trimmedClip && <TrimSheet draft={draft} clip={trimmedClip} onClose={() => setTrimmedKm(undefined)} />}
    </DraftScreen>
  );
}
