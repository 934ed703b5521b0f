// The backend of `npm run dev` (the real server, with data that persists) and of `npm run dev:fake`.
import { fileURLToPath } from "node:url";
import type { Mailbox } from "../mailbox/mailbox";
import { startFakeBackend } from "./fake/fake-backend";
import { ensureDatabase } from "./postgres";
import { createLocalSettings, getApiUrl, startServerProcess } from "./server-process";

export interface DevelopmentBackend {
  url: string;
  stop(): Promise<unknown>;
}

const DATABASE_NAME = "kilosnap_dev";
const MEDIA_DIRECTORY = fileURLToPath(new URL("../.cache/media", import.meta.url));

const SETUP_ADVICE = `Photos and projects work without the backend; sign-in, reels and backup need it.
To use another PostgreSQL server, name a database on it:
  DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/DATABASE npm run dev
To try the app without PostgreSQL, run: npm run dev:fake`;

function createLocalDatabase(): Promise<string> {
  return ensureDatabase(DATABASE_NAME).catch((cause: NodeJS.ErrnoException) => {
    const reason = cause.message || cause.code;
    throw new Error(`Cannot create the database ${DATABASE_NAME} on the local PostgreSQL (${reason}).`, {
      cause,
    });
  });
}

async function startRealBackend(mailbox: Mailbox): Promise<DevelopmentBackend> {
  const settings = {
    ...createLocalSettings(mailbox.smtpUrl),
    DATABASE_URL: process.env.DATABASE_URL || (await createLocalDatabase()),
    MEDIA_DIR: MEDIA_DIRECTORY,
  };
  // Output from before the server is ready is part of the start-up error.
  let isReady = false;
  const server = await startServerProcess("main", settings, (line) => {
    if (isReady) console.error(line);
  });
  isReady = true;
  return { url: getApiUrl(server), stop: () => server.stop() };
}

/** Prints the cause and resolves to null when the backend cannot start. */
export async function startDevelopmentBackend(options: {
  mailbox: Mailbox;
  isFake: boolean;
}): Promise<DevelopmentBackend | null> {
  try {
    return await (options.isFake ? startFakeBackend(options.mailbox) : startRealBackend(options.mailbox));
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    if (!options.isFake) console.error(SETUP_ADVICE);
    return null;
  }
}
