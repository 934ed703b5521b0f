// Phone panel: the newest messages of the development mailbox, which hold the sign-in codes.
import { useEffect, useState } from "react";
import type { Mailbox } from "../mailbox/mailbox";

const POLL_INTERVAL_MS = 1000;
const VISIBLE_MESSAGE_COUNT = 2;

type Messages = ReturnType<Mailbox["listMessages"]>;

async function fetchMessages(): Promise<Messages> {
  const response = await fetch("/dev/mailbox");
  return (await response.json()) as Messages;
}

export function MailboxSection() {
  const [messages, setMessages] = useState<Messages>([]);
  useEffect(() => {
    const refreshMessages = () => void fetchMessages().then(setMessages, () => setMessages([]));
    refreshMessages();
    const timer = setInterval(refreshMessages, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const newestMessages = messages.slice(-VISIBLE_MESSAGE_COUNT).reverse();
  return (
    <section>
      <h2>Mailbox</h2>
      {messages.length === 0 && <p>Sign in with any address; its code arrives here.</p>}
      {newestMessages.map(({ to, text, receivedAt }) => (
        <p key={`${to} ${receivedAt}`}>
          <b>{to}</b>: {text}
        </p>
      ))}
    </section>
  );
}
