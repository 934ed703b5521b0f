// Phone panel: the files that the app handed to the share sheet.
import { getBlobUrl } from "../phone/blob-store";
import { usePhoneStore } from "../phone/phone.store";

export function ShareSection() {
  const sharedFiles = usePhoneStore((state) => state.sharedFiles);
  return (
    <section>
      <h2>Share sheet ({sharedFiles.length})</h2>
      {sharedFiles.toReversed().map(({ blobKey, mimeType }) => (
        <a key={blobKey} href={getBlobUrl(blobKey)} download="shared">
          Download {mimeType}
        </a>
      ))}
    </section>
  );
}
