// Location stripping, on files that ffmpeg has tagged the ways that phones do.
import { afterAll, describe, expect, test } from "@jest/globals";
import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { files } from "../../native/files.adapter";
import { blankMp4Metadata } from "../../src/services/clips/mp4-metadata.service";
import { writeTemporaryFile } from "./support/job-fixtures";

const LOCATION = "+37.5665+126.9780/";
const directory = mkdtempSync(join(tmpdir(), "kilosnap-mp4-"));
afterAll(() => rmSync(directory, { recursive: true }));

function runProgram(program: string, programArguments: string[]): string {
  return execFileSync(program, ["-v", "error", ...programArguments], { encoding: "utf8" });
}

function encodeClip(outputArguments: string): Buffer {
  const path = join(directory, "encoded");
  const inputArguments = "-y -f lavfi -i testsrc=s=64x48:d=0.2 -f lavfi -i sine=d=0.2 -pix_fmt yuv420p";
  runProgram("ffmpeg", [...`${inputArguments} ${outputArguments}`.split(" "), path]);
  return readFileSync(path);
}

function inspectClip(clip: Buffer) {
  const path = join(directory, "inspected");
  writeFileSync(path, clip);
  return {
    tags: runProgram("ffprobe", ["-show_entries", "format_tags:stream_tags", path]),
    frameChecksums: runProgram("ffmpeg", ["-i", path, "-f", "framecrc", "-"]),
  };
}

async function blankClip(clip: Buffer): Promise<Buffer> {
  await files.importFile(writeTemporaryFile(Uint8Array.from(clip)), "clip.mp4");
  await blankMp4Metadata(files, "clip.mp4");
  return Buffer.from(await files.readBytes("clip.mp4", 0, clip.length + 1));
}

function createBox(type: string, content: string): Buffer {
  const box = Buffer.from(`0000${type}${content}`, "latin1");
  box.writeUInt32BE(box.length);
  return box;
}

describe.each([
  ["Android's ©xyz", `-metadata location=${LOCATION} -f mov`, "\xa9xyz"],
  ["3GPP's loci", `-metadata location=${LOCATION} -f mp4`, "loci"],
  [
    "an iPhone's ISO 6709 key, index first",
    `-metadata com.apple.quicktime.location.ISO6709=${LOCATION} -movflags use_metadata_tags+faststart -f mov`,
    "ISO6709",
  ],
  ["loci, fragmented", `-metadata location=${LOCATION} -movflags frag_keyframe+empty_moov -f mp4`, "loci"],
])("a clip tagged with %s", (_name, outputArguments, marker) => {
  const taggedClip = encodeClip(outputArguments);
  const tagged = inspectClip(taggedClip);

  test("loses its location", async () => {
    expect(tagged.tags).toContain("37.566");
    expect(taggedClip.toString("latin1")).toContain(marker);

    const blankedClip = await blankClip(taggedClip);

    expect(inspectClip(blankedClip).tags).not.toMatch(/location/i);
    expect(blankedClip.toString("latin1")).not.toMatch(new RegExp(`${marker}|37\\.566`));
  });

  test("keeps every frame and sample", async () => {
    expect(inspectClip(await blankClip(taggedClip)).frameChecksums).toBe(tagged.frameChecksums);
  });
});

describe("box structure", () => {
  const clip = encodeClip("-movflags faststart -f mp4");

  test.each(["uuid", "meta", "free", "sefd"])("blanks a location in a top-level %s box", async (type) => {
    const blankedClip = await blankClip(Buffer.concat([clip, createBox(type, LOCATION)]));
    expect(blankedClip.includes(LOCATION)).toBe(false);
  });

  test("blanks a meta box directly under moov, where an iPhone's camera writes it", async () => {
    const moovBox = createBox("moov", createBox("meta", LOCATION).toString("latin1"));
    expect((await blankClip(moovBox)).includes(LOCATION)).toBe(false);
  });

  test("steps over a box with a 64-bit size", async () => {
    const largeBox = Buffer.from("\0\0\0\x01mdat\0\0\0\0\0\0\0\x17samples", "latin1");
    const blankedClip = await blankClip(Buffer.concat([clip, largeBox, createBox("udta", LOCATION)]));
    expect([blankedClip.includes("samples"), blankedClip.includes(LOCATION)]).toEqual([true, false]);
  });

  test("rejects a truncated clip", async () => {
    await expect(blankClip(clip.subarray(0, -100))).rejects.toThrow("does not fit");
  });

  test.each([
    ["text", "This is not a video file."],
    ["an empty file", ""],
  ])("rejects %s", async (_name, content) => {
    await expect(blankClip(Buffer.from(content))).rejects.toThrow(/does not fit|no moov/);
  });
});
