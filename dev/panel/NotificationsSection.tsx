// Phone panel: shown and scheduled notifications, which can be tapped.
import { phoneControls } from "../phone/controls";
import { usePhoneStore } from "../phone/phone.store";

export function NotificationsSection() {
  const notifications = usePhoneStore((state) => state.notifications);
  return (
    <section>
      <h2>Notifications ({notifications.length})</h2>
      {notifications.map(({ id, title, body, delayS, dueAtMs }) => (
        <div key={id} className="phone-row">
          <p>
            <b>{title}</b> {body} {delayS > 0 && <i>(due {new Date(dueAtMs).toLocaleTimeString()})</i>}
          </p>
          <button onClick={() => void phoneControls.tapNotification(id)}>Tap</button>
          <button onClick={() => void phoneControls.tapNotification(id, true)}>Cold start</button>
        </div>
      ))}
    </section>
  );
}
