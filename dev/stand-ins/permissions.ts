// Permission prompts, answered as the phone panel says.
import type { PermissionName } from "@kilosnap/mobile/src/hooks/usePermission";
import type {
  PermissionGate,
  PermissionState,
} from "@kilosnap/mobile/src/services/adapters/permission.types";
import { getPhoneState, updatePhoneState } from "../phone/phone.store";

export function getPermissionState(name: PermissionName): PermissionState {
  const { promptedPermissions, permissionAnswers } = getPhoneState();
  return promptedPermissions.includes(name) ? permissionAnswers[name] : "undetermined";
}

export function createPermissionGate(name: PermissionName): PermissionGate {
  return {
    getPermission: async () => getPermissionState(name),
    async requestPermission() {
      await updatePhoneState({
        promptedPermissions: [...new Set([...getPhoneState().promptedPermissions, name])],
      });
      return getPermissionState(name);
    },
  };
}

export function openSettings(): Promise<void> {
  return updatePhoneState({ settingsOpenCount: getPhoneState().settingsOpenCount + 1 });
}
