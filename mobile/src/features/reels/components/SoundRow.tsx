// Turns a reel's sound on or off.
import { ListRow } from "../../../components/ListRow";
import { Toggle } from "../../../components/Toggle";
import type { ReelDraft } from "../../../hooks/reels/useReelDraft";

export function SoundRow({ draft }: { draft: ReelDraft }) {
  const { muted } = draft.project.edit;
  return (
    <ListRow
      title="Sound"
      subtitle={muted ? "The whole reel is silent" : "Clips keep their own sound"}
      trailing={
        <Toggle label="Sound" value={!muted} onChange={(isOn) => draft.updateEdit({ muted: !isOn })} />
      }
    />
  );
}
