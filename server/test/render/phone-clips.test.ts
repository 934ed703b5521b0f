// The shapes in which phones record, mixed in one reel: each must come out like the plain clip.
import { readFile } from "node:fs/promises";
import { json } from "node:stream/consumers";
import { SAMPLE_RATE } from "@kilosnap/server/render/audio";
import { streamFfprobe } from "@kilosnap/server/render/ffmpeg";
import { describe, expect, test } from "vitest";
import { convertClip, readFrameNumber, rotateClip, writeClip } from "../support/clips";
import { decodeAudio, decodeFrames, getItem, type Rgb } from "../support/decode";
import { createTestDirectory } from "../support/directory";
import { expectColour } from "../support/expect-colour";
import { renderReel } from "../support/reels";

const PATCHES: { x: number; y: number; colour: Rgb }[] = [
  { x: 0.25, y: 0.2, colour: [190, 50, 40] },
  { x: 0.75, y: 0.2, colour: [245, 245, 150] },
  { x: 0.25, y: 0.6, colour: [40, 70, 190] },
  { x: 0.75, y: 0.6, colour: [30, 30, 30] },
];
const TRIM = { trimStartMs: 400, trimEndMs: 600 };
const SCENE_FRAME_COUNT = 6;
const TONE_START_MS = 500;
const LOCATION = "+48.8584+002.2945/";

const plainPath = await writeClip(createTestDirectory(), {
  audioSource: `aevalsrc='0.2*sin(2*PI*1000*t)*gte(t,${TONE_START_MS / 1000})':s=48000:c=stereo`,
  drawFrame(context) {
    context.scale(context.canvas.width, context.canvas.height);
    for (const { x, y, colour } of PATCHES) {
      context.fillStyle = `rgb(${colour})`;
      context.fillRect(x - 0.25, y - 0.2, 0.5, 0.4);
    }
  },
});

function writeVariant(options: string, extension?: string): Promise<string> {
  return convertClip(plainPath, options.split(/\s+/), extension);
}

function convertToHdr(transfer: string): Promise<string> {
  return writeVariant(
    `-vf zscale=t=linear,format=gbrpf32le,zscale=p=bt2020:t=${transfer}:m=bt2020nc:r=tv:npl=203,format=yuv420p10le
     -c:v libx265 -crf 12 -preset ultrafast -colorspace bt2020nc -color_primaries bt2020 -color_trc ${transfer} -c:a copy`,
  );
}

const VARIANTS: Record<string, () => Promise<string>> = {
  "stored sideways, turned clockwise": async () =>
    rotateClip(await writeVariant("-vf transpose=cclock -c:a copy"), 90),
  "stored upside down": async () => rotateClip(await writeVariant("-vf hflip,vflip -c:a copy"), 180),
  "stored sideways, turned anticlockwise": async () =>
    rotateClip(await writeVariant("-vf transpose=clock -c:a copy"), 270),
  "HLG HDR": () => convertToHdr("arib-std-b67"),
  "PQ HDR": () => convertToHdr("smpte2084"),
  "full-range BT.601": () =>
    writeVariant("-vf zscale=m=170m:r=pc -colorspace smpte170m -color_range pc -c:a copy"),
  "variable frame rate": () => writeVariant("-vf select='lt(n,3)+not(mod(n,3))' -fps_mode vfr -c:a copy"),
  "240 fps": () => writeVariant("-vf fps=240 -c:a copy", "mov"),
  landscape: () => writeVariant("-vf pad=456:256:156 -c:a copy"),
  "non-square pixels": () => writeVariant("-vf pad=456:256:156,scale=228:256,setsar=2 -c:a copy"),
  "mono 44.1 kHz sound that ends early": () => writeVariant("-c:v copy -ac 1 -ar 44100 -af atrim=end=0.56"),
  "a timecode track and a second sound track with no decoder": () =>
    writeVariant(
      "-map 0 -map 0:a -c copy -c:a:1 pcm_s16le -tag:a:1 apac -strict unofficial -timecode 01:00:00:00",
      "mov",
    ),
  "WebM with no duration or index": () =>
    writeVariant("-c:v libvpx -crf 4 -b:v 2M -c:a libopus -live 1", "webm"),
  "an Android location tag": () => writeVariant(`-c copy -metadata location=${LOCATION}`),
  "an iPhone location tag": () =>
    writeVariant(
      `-c copy -movflags use_metadata_tags -metadata com.apple.quicktime.location.ISO6709=${LOCATION}`,
      "mov",
    ),
};

const clips = [];
for (const createClip of Object.values(VARIANTS)) clips.push({ path: await createClip(), ...TRIM });
const reel = await renderReel({ kind: "free", clips });
const frames = await decodeFrames(reel.path);
const samples = await decodeAudio(reel.path);
const bytes = await readFile(reel.path);

describe.each(Object.keys(VARIANTS).map((name, sceneIndex) => ({ name, sceneIndex })))(
  "$name",
  ({ sceneIndex }) => {
    const firstFrame = getItem(frames, sceneIndex * SCENE_FRAME_COUNT);

    test("is upright and in the plain clip's colours", () => {
      for (const patch of PATCHES) expectColour(firstFrame, patch, patch.colour);
    });

    test("starts on the trimmed frame", () => {
      expect(readFrameNumber(firstFrame)).toBe(12);
    });

    test("has its sound within 18 ms of its picture", () => {
      const sceneSamples = samples.subarray((getItem(reel.scenes, sceneIndex).startMs * SAMPLE_RATE) / 1000);
      // The previous scene's tone fades out during the first AAC packet.
      const onsetIndex = sceneSamples.findIndex((sample, index) => index > 1600 && Math.abs(sample) > 0.08);
      const onsetMs = (onsetIndex * 1000) / SAMPLE_RATE;
      // Half an AAC packet, plus the 6.5 ms by which ffmpeg offsets Opus when it writes the WebM input.
      expect(Math.abs(TRIM.trimStartMs + onsetMs - TONE_START_MS)).toBeLessThan(18);
    });
  },
);

describe("the reel", () => {
  test("is 1080x1920 H.264 in BT.709 at 30 fps, with AAC", async () => {
    const bt709 = {
      color_range: "tv",
      color_space: "bt709",
      color_transfer: "bt709",
      color_primaries: "bt709",
    };
    const timing = {
      avg_frame_rate: "30/1",
      start_time: "0.000000",
      nb_frames: String(clips.length * SCENE_FRAME_COUNT),
    };
    expect(await json(streamFfprobe(["-of", "json", "-show_streams", reel.path]))).toMatchObject({
      streams: [
        { codec_name: "h264", width: 1080, height: 1920, pix_fmt: "yuv420p", ...bt709, ...timing },
        { codec_name: "aac", sample_rate: "48000", channels: 2, start_time: "0.000000" },
      ],
    });
  });

  const index = bytes.subarray(0, bytes.indexOf("mdat")).toString("latin1");

  test("has its index first", () => {
    expect(index).toContain("moov");
  });

  test("has no edit list", () => {
    expect(index).not.toContain("elst");
  });

  test("has no location", () => {
    expect(index).not.toMatch(/loci|©xyz|48\.858/);
  });
});
