// A local SMTP server that keeps what it receives in memory.
import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

export interface MailboxMessage {
  to: string;
  subject: string;
  text: string;
  /** ISO 8601. */
  receivedAt: string;
}

export interface Mailbox {
  smtpUrl: string;
  /** Oldest first. */
  listMessages(): MailboxMessage[];
  stop(): Promise<void>;
}

const HOST = "127.0.0.1";

/** `port` 0 takes a free one. */
export async function startMailbox(port = 0): Promise<Mailbox> {
  const messages: MailboxMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = "", text = "" }) => {
        const receivedAt = new Date().toISOString();
        messages.push(...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text, receivedAt })));
        callback();
      }, callback);
    },
  });
  // A sender that is killed resets its connection, which must not end this process.
  smtpServer.on("error", (error) => console.warn(`Mailbox: ${error.message}`));
  const socketServer = smtpServer.listen(port, HOST);
  await once(socketServer, "listening");

  return {
    smtpUrl: `smtp://${HOST}:${(socketServer.address() as AddressInfo).port}`,
    listMessages: () => [...messages],
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
