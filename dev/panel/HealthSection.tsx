// Phone panel: adds a workout to the health store.
import { addHealthRun } from "../phone/health-runs";
import { usePhoneStore } from "../phone/phone.store";
import { formatDateTimeInput } from "../stand-ins/DateTimeDialog";

const DEFAULT_START = formatDateTimeInput(Date.now() - 3600 * 1000);

function submitRun(formData: FormData): Promise<void> {
  return addHealthRun({
    startMs: Date.parse(String(formData.get("start"))),
    distanceM: Number(formData.get("km")) * 1000,
    durationS: Number(formData.get("minutes")) * 60,
    hasSamples: formData.has("hasSamples"),
  });
}

export function HealthSection() {
  const runCount = usePhoneStore((state) => state.healthRuns.length);
  return (
    <section>
      <h2>Health store ({runCount})</h2>
      <form action={submitRun}>
        <label>
          Start <input name="start" type="datetime-local" required defaultValue={DEFAULT_START} />
        </label>
        <label>
          Kilometres <input name="km" type="number" min={0} step="any" required defaultValue={10} />
        </label>
        <label>
          Minutes <input name="minutes" type="number" min={1} step="any" required defaultValue={52.5} />
        </label>
        <label>
          With distance samples <input name="hasSamples" type="checkbox" defaultChecked />
        </label>
        <button>Add a health run</button>
      </form>
    </section>
  );
}
