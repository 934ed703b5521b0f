// The pages of onboarding: what the app does, then one permission each.
import type { LandscapeName } from "@kilosnap/core/art/landscape";
import type { OverlayStyle } from "@kilosnap/core/overlay/options";
import type { IconName } from "../../components/Icon";
import type { PermissionName } from "../../hooks/usePermission";

export interface OnboardingStep {
  title: string;
  message: string;
  landscape: LandscapeName;
  overlayStyle: OverlayStyle;
  permission?: { name: PermissionName; label: string; icon: IconName };
}

export const ONBOARDING_STEPS: [OnboardingStep, ...OnboardingStep[]] = [
  {
    title: "Your run, on your photo",
    message: "Put distance, time and pace on your own shots, and turn your clips into reels.",
    landscape: "sunrise",
    overlayStyle: "numbers",
  },
  {
    title: "No retyping",
    message: "Kilosnap reads the runs that your watch or running app saves to Health. It never writes there.",
    landscape: "dusk",
    overlayStyle: "ticket",
    permission: { name: "health", label: "Allow Health access", icon: "heart-pulse" },
  },
  {
    title: "Every shot, found",
    message: "Kilosnap finds the photos and clips you took on each run, and saves what you make.",
    landscape: "day",
    overlayStyle: "bubble",
    permission: { name: "library", label: "Allow photo access", icon: "image-multiple-outline" },
  },
  {
    title: "Post it fresh",
    message: "Get a reminder after a run, and an alert when your reel is ready.",
    landscape: "night",
    overlayStyle: "bib",
    permission: { name: "notifier", label: "Allow notifications", icon: "bell-outline" },
  },
];
