// The contract of the best cuts route.
import { BEST_CUTS_LIMITS } from "@kilosnap/core/api/best-cuts";
import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { signIn, type BackendAddress } from "../../dev/backend/api-client";
import { getOutcome } from "../server/support/fixtures";

const HILL = '<circle cx="60" cy="50" r="30" fill="gold"/><path d="M0 240 220 70 320 240" fill="green"/>';
const TOWERS = '<path d="M20 0h70v240H20zM130 90h40v150h-40zM240 0h80v110h-80z" fill="maroon"/>';

async function createPhoto(assetId: string, second: number, shapes: string) {
  const svg = `<svg width="320" height="240"><path d="M0 0h320v240H0z" fill="skyblue"/>${shapes}</svg>`;
  const takenAt = new Date(Date.UTC(2027, 0, 3, 7, 0, second)).toISOString();
  return { assetId, takenAt, source: await sharp(Buffer.from(svg)).jpeg().toBuffer() };
}

export function describeBestCutsContract(backend: BackendAddress): void {
  describe("best cuts", () => {
    it("suggests one photo per group, best first", async () => {
      const client = await signIn(backend);
      const photos = [
        createPhoto("burst-1", 0, HILL),
        createPhoto("burst-2", 1, HILL),
        createPhoto("later", 600, TOWERS),
      ];
      const suggestions = await client.findBestCuts(await Promise.all(photos));

      const assetIds = suggestions.map((suggestion) => suggestion.assetId);
      expect(assetIds.toSorted()).toEqual([expect.stringContaining("burst"), "later"]);
      expect(suggestions).toEqual(suggestions.toSorted((first, second) => second.score - first.score));
    });

    it("refuses more than 200 photos", async () => {
      const client = await signIn(backend);
      const photo = { ...(await createPhoto("", 0, HILL)), source: new Uint8Array(1) };
      const photos = Array.from({ length: BEST_CUTS_LIMITS.maxPhotoCount + 1 }, (_, index) => ({
        ...photo,
        assetId: `photo-${index}`,
      }));
      expect(await getOutcome(client.findBestCuts(photos))).toBe("400 invalid_request");
    });
  });
}
