// Asks the backend which of a run's photos are worth sharing.
import { BEST_CUTS_LIMITS } from "@kilosnap/core/api/best-cuts";
import { selectSpread } from "@kilosnap/core/spread";
import pLimit from "p-limit";
import type { Adapters } from "../adapters/adapters.types";
import type { BestCutsUpload, TransferOptions } from "../adapters/backend.types";
import type { MediaAsset } from "../adapters/library.types";
import { requireSignIn, runSignedIn, SignInCancelledError } from "../auth/sign-in-gate.service";
import { UserFacingError } from "../errors";
import { encodeJpeg } from "../image.service";

type BestCutsAdapters = Pick<Adapters, "backend" | "files" | "library">;

const JPEG_OPTIONS = { maxLongSide: BEST_CUTS_LIMITS.uploadLongSide, quality: 0.8 };
/** A decoded 48 MP photo takes about 200 MB. */
const ENCODE_CONCURRENCY = 2;
/** The share of the reported progress that encoding takes; uploading takes the rest. */
const ENCODE_PROGRESS_SHARE = 0.7;

/** Leaves out the photos that cannot be read. The `assetId` is the index, so no library id is sent. */
async function encodeUploads(
  { library }: BestCutsAdapters,
  assets: readonly MediaAsset[],
  { signal, onProgress }: TransferOptions,
): Promise<BestCutsUpload[]> {
  let finishedCount = 0;
  const uploads = await pLimit(ENCODE_CONCURRENCY).map(assets, async (asset, index) => {
    if (signal?.aborted) return [];
    try {
      const { uri } = await encodeJpeg(await library.getFileUri(asset.id), JPEG_OPTIONS);
      const takenAt = new Date(asset.capturedAtMs ?? 0).toISOString();
      return [{ assetId: String(index), takenAt, jpegUri: uri }];
    } catch (error) {
      console.warn(error);
      return [];
    } finally {
      finishedCount += 1;
      onProgress?.((ENCODE_PROGRESS_SHARE * finishedCount) / assets.length);
    }
  });
  return uploads.flat();
}

/** Resolves to up to five of `assets`, best first. Opens sign-in for a guest or an expired session. */
export async function findBestCuts(
  adapters: BestCutsAdapters,
  assets: readonly MediaAsset[],
  options: TransferOptions = {},
): Promise<MediaAsset[]> {
  if (assets.length === 0) return [];
  if (!(await requireSignIn())) throw new SignInCancelledError();

  const candidates = selectSpread(assets, BEST_CUTS_LIMITS.maxPhotoCount);
  const uploads = await encodeUploads(adapters, candidates, options);
  try {
    if (options.signal?.aborted) throw new Error("The best cuts request was aborted");
    if (uploads.length === 0) {
      throw new UserFacingError(
        `None of ${candidates.length} photos could be decoded`,
        "These photos couldn’t be opened. If they are stored in the cloud, check your connection.",
      );
    }
    const onProgress = (fraction: number) =>
      options.onProgress?.(ENCODE_PROGRESS_SHARE + (1 - ENCODE_PROGRESS_SHARE) * fraction);
    const suggestions = await runSignedIn(() =>
      adapters.backend.findBestCuts(uploads, { signal: options.signal, onProgress }),
    );
    return suggestions
      .flatMap((suggestion) => candidates[Number(suggestion.assetId)] ?? [])
      .slice(0, BEST_CUTS_LIMITS.maxSuggestionCount);
  } finally {
    await Promise.all(uploads.map((upload) => adapters.files.deleteTemporaryFile(upload.jpegUri)));
  }
}
