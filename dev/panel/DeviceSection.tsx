// Phone panel: permission answers, connectivity, app state and reinstall.
import type { PermissionName } from "@kilosnap/mobile/src/hooks/usePermission";
import { phoneControls } from "../phone/controls";
import { getPhoneState, updatePhoneState, usePhoneStore, type PermissionAnswer } from "../phone/phone.store";

const PERMISSIONS: { name: PermissionName; label: string; answers: PermissionAnswer[] }[] = [
  { name: "health", label: "Health access", answers: ["granted", "denied"] },
  { name: "library", label: "Photo access", answers: ["granted", "limited", "denied"] },
  { name: "notifier", label: "Notification access", answers: ["granted", "denied"] },
  { name: "camera", label: "Camera access", answers: ["granted", "denied"] },
];

const FLAGS = [
  { key: "isOffline", label: "Offline" },
  { key: "isInBackground", label: "App in the background" },
] as const;

/** A permission is changed in Settings, so the app leaves the foreground and returns. */
async function setPermissionAnswer(name: PermissionName, answer: PermissionAnswer): Promise<void> {
  const { permissionAnswers, isInBackground } = getPhoneState();
  await updatePhoneState({
    permissionAnswers: { ...permissionAnswers, [name]: answer },
    isInBackground: true,
  });
  await updatePhoneState({ isInBackground });
}

export function DeviceSection() {
  const state = usePhoneStore();
  return (
    <section>
      <h2>Phone</h2>
      {state.settingsOpenCount > 0 && <p>The app has opened Settings {state.settingsOpenCount}×.</p>}
      {PERMISSIONS.map(({ name, label, answers }) => (
        <label key={name}>
          {label}
          <select
            value={state.permissionAnswers[name]}
            onChange={(event) => void setPermissionAnswer(name, event.target.value as PermissionAnswer)}
          >
            {answers.map((answer) => (
              <option key={answer}>{answer}</option>
            ))}
          </select>
        </label>
      ))}
      {FLAGS.map(({ key, label }) => (
        <label key={key}>
          {label}
          <input
            type="checkbox"
            checked={state[key]}
            onChange={(event) => void updatePhoneState({ [key]: event.target.checked })}
          />
        </label>
      ))}
      <div className="phone-row">
        <button onClick={() => void phoneControls.runBackgroundTask()}>Run background task</button>
        <button onClick={() => location.reload()}>Restart</button>
        <button onClick={() => void phoneControls.reinstallApp()}>Reinstall</button>
      </div>
    </section>
  );
}
