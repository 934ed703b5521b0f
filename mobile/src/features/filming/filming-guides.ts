// How to film each template that needs a particular shot.
import { getRunningPose, type FigurePose } from "@kilosnap/core/art/figure";
import type { GuideIllustration } from "@kilosnap/core/art/guide-illustrations";
import { POSES } from "@kilosnap/core/art/poses";
import type { TemplateId } from "@kilosnap/core/reels/templates";

export interface FilmingGuide {
  angle: string;
  distance: string;
  duration: string;
  steps: { illustration: GuideIllustration; title: string; text: string }[];
  /** Shown over the viewfinder. */
  cue: string;
  recordingS: number;
  /** The phone stands on its own, so the recorder counts down by default. */
  isHandsFree: boolean;
  /** Where to stand; `x` is a fraction of the frame's width. */
  framing?: { pose: FigurePose; x: number };
}

export const FILMING_GUIDES: Partial<Record<TemplateId, FilmingGuide>> = {
  kmsplits: {
    angle: "Eye level",
    distance: "In hand",
    duration: "5–10 s",
    steps: [
      {
        illustration: "filmAtMarker",
        title: "Film when your watch beeps",
        text: "Hold the phone upright and film a few seconds as each kilometre ends. Any camera app works.",
      },
      {
        illustration: "filmEveryKm",
        title: "Do it at every km",
        text: "A little early or late is fine. We match each clip by its time and cut out the fumbling.",
      },
      {
        illustration: "leaveRoomForStats",
        title: "Leave room at the finish",
        text: "Your stats appear on the last clip only, so keep some sky above you.",
      },
    ],
    cue: "Film yourself or the road ahead",
    recordingS: 8,
    isHandsFree: false,
  },
  aura: {
    angle: "Side-on",
    distance: "3–4 m",
    duration: "3–6 s",
    steps: [
      {
        illustration: "waistHighCamera",
        title: "Prop up your phone",
        text: "Keep it steady at waist height. Stand side-on, 3–4 m away, at one edge of the picture.",
      },
      {
        illustration: "throwShoe",
        title: "Throw the shoe",
        text: "Toss it in a high arc across the picture. A shoe that stands out from the background works best.",
      },
      {
        illustration: "holdThrowPose",
        title: "Hold the pose",
        text: "Keep your arm out until the shoe lands. In the reel it flies back to your hand, glowing.",
      },
    ],
    cue: "Throw in a high arc, then hold the pose",
    recordingS: 6,
    isHandsFree: true,
    framing: { pose: POSES.throw, x: 0.25 },
  },
  freeze: {
    angle: "Side-on",
    distance: "3–4 m",
    duration: "3–6 s",
    steps: [
      {
        illustration: "waistHighCamera",
        title: "Set up beside your path",
        text: "Put the phone at waist height in good light, with your whole body in the picture.",
      },
      {
        illustration: "runPast",
        title: "Run past it",
        text: "One runner at a time. A friend can follow you with the phone.",
      },
      {
        illustration: "widestStride",
        title: "Open your stride",
        text: "Give it one big step in front of the camera. We freeze on the widest one.",
      },
    ],
    cue: "Run past with a big stride",
    recordingS: 6,
    isHandsFree: true,
    framing: { pose: getRunningPose(), x: 0.5 },
  },
  spider: {
    angle: "Low, face-on",
    distance: "3 m",
    duration: "3–6 s",
    steps: [
      {
        illustration: "kneeHighCamera",
        title: "Put the phone low",
        text: "Keep it still at knee height, with your whole body in the picture and room above your head.",
      },
      {
        illustration: "standThenCrouch",
        title: "Stand for a second",
        text: "Face the camera, then bend your knees.",
      },
      {
        illustration: "jumpWide",
        title: "Jump with your arms wide",
        text: "Go as high as you can and land in the picture. The webs shoot the way your arms point.",
      },
    ],
    cue: "Stand for a second, then jump with arms wide",
    recordingS: 5,
    isHandsFree: true,
    framing: { pose: POSES.stand, x: 0.5 },
  },
  webshooter: {
    angle: "Side-on",
    distance: "3–4 m",
    duration: "3–6 s",
    steps: [
      {
        illustration: "waistHighCamera",
        title: "Keep the phone still",
        text: "Stand side-on with your whole body in the picture. Check that the ground behind you is clear.",
      },
      {
        illustration: "hopBackwards",
        title: "Reach out and hop backwards",
        text: "Hold one arm straight ahead, just above your shoulder, and move backwards for 2–3 seconds.",
      },
      {
        illustration: "reversedResult",
        title: "Stop and lower your arm",
        text: "Reversed, you raise your arm, shoot a web and are pulled forward.",
      },
    ],
    cue: "Arm out, hop backwards, then lower it",
    recordingS: 5,
    isHandsFree: true,
    framing: { pose: POSES.reach, x: 0.66 },
  },
};

export function getFilmingGuide(templateId: TemplateId): FilmingGuide {
  const guide = FILMING_GUIDES[templateId];
  if (!guide) throw new Error(`templateId=${templateId} has no filming guide`);
  return guide;
}
