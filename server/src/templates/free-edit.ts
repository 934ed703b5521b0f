// Free Edit: each clip as the runner trimmed it, or whole.
import { planFootageScene } from "./footage-scene";
import { addClosingStats } from "./stats-layer";
import type { ClipPlanner } from "./template";
import { getTrimRange } from "./trim";

export const planFreeEditClip: ClipPlanner = async (context) => {
  const scene = await planFootageScene(context, getTrimRange(context));
  return { scenes: await addClosingStats([scene], context) };
};
