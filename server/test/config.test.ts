// Settings: defaults and messages.
import { expect, it } from "vitest";
import { readServerConfig, readWorkerConfig } from "../src/config";

const WORKER_SETTINGS = {
  DATABASE_URL: "postgres://kilosnap@db.example.com/kilosnap",
  MEDIA_DIR: "/srv/media",
};
const SERVER_SETTINGS = {
  ...WORKER_SETTINGS,
  SMTP_URL: "smtps://user:password@mail.example.com",
  MAIL_FROM: "Kilosnap <sign-in@example.com>",
  AUTH_SECRET: "0123456789abcdef",
};

it("listens on loopback and trusts no proxy header by default", () => {
  const config = readServerConfig(SERVER_SETTINGS);
  expect([config.HOST, config.TRUSTED_PROXIES]).toEqual(["127.0.0.1", undefined]);
});

it("runs the worker below the API's priority by default", () => {
  expect(readServerConfig(SERVER_SETTINGS).WORKER_NICENESS).toBeGreaterThan(0);
});

it("names every missing setting", () => {
  expect(() => readServerConfig(WORKER_SETTINGS)).toThrow(
    "SMTP_URL is not set; MAIL_FROM is not set; AUTH_SECRET is not set.",
  );
});

it("needs no mail setting or secret in a worker", () => {
  expect(readWorkerConfig(WORKER_SETTINGS)).toMatchObject(WORKER_SETTINGS);
});

it("trims values and treats an empty one as unset", () => {
  const config = readServerConfig({ ...SERVER_SETTINGS, HOST: "0.0.0.0\r", PORT: "" });
  expect(config).toMatchObject({ HOST: "0.0.0.0", PORT: 8080 });
});

it.each([
  ["AUTH_SECRET", "hunter2", "must have at least 16 characters"],
  ["PORT", "http", "must be an integer from 0 to 65535"],
  ["PORT", "70000", "must be an integer from 0 to 65535"],
  ["SMTP_URL", "mail.example.com:587", "must be an smtp:// or smtps:// URL"],
])("refuses %s=%s without quoting the value", (name, value, expectedProblem) => {
  expect(() => readServerConfig({ ...SERVER_SETTINGS, [name]: value })).toThrow(
    new Error(`${name} ${expectedProblem}. See docs/server.md.`),
  );
});
