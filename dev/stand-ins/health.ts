// The health store: the workouts of the phone panel.
import type { HealthReader } from "@kilosnap/mobile/src/services/adapters/health.types";
import { subDays } from "date-fns/subDays";
import { getPhoneState } from "../phone/phone.store";
import { createPermissionGate, getPermissionState, openSettings } from "./permissions";

export const health: HealthReader = {
  ...createPermissionGate("health"),
  getAvailability: async () => "available",
  async readRuns(days) {
    if (getPermissionState("health") !== "granted") return [];
    const fromMs = subDays(new Date(), days).getTime();
    return getPhoneState().healthRuns.filter((run) => Date.parse(run.startAt) >= fromMs);
  },
  openSettings,
};
