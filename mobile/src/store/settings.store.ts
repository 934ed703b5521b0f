// The runner's preferences.
import { overlayAccentSchema, overlayStyleSchema } from "@kilosnap/core/overlay/options";
import { unitSchema } from "@kilosnap/core/runs/run";
import { z } from "zod";
import { createValueStore } from "./record-store";

const settingsSchema = z.object({
  hasCompletedOnboarding: z.boolean().default(false),
  unit: unitSchema.default("km"),
  theme: z.enum(["system", "light", "dark"]).default("system"),
  remindersOn: z.boolean().default(false),
  lastOverlayStyle: overlayStyleSchema.default("numbers"),
  lastOverlayAccent: overlayAccentSchema.default("volt"),
  hasAcceptedBestCutsUpload: z.boolean().default(false),
});
export type Settings = z.infer<typeof settingsSchema>;

const settingsStore = createValueStore(
  { name: "settings", version: 1, schema: settingsSchema },
  settingsSchema.parse({}),
);

export const getSettings = settingsStore.getValue;

export function updateSettings(changes: Partial<Settings>): Promise<void> {
  return settingsStore.saveValue({ ...getSettings(), ...changes });
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return settingsStore.useValue((settings) => settings[key]);
}
