import { userInfo } from "node:os";
import { Client } from "pg";
import { expect, test, vi } from "vitest";
import { addDefaultUser } from "../../src/db/database-url";

vi.stubEnv("PGUSER", undefined);

test.each([
  ["postgres://localhost/kilosnap", userInfo().username],
  ["postgres:///kilosnap?host=/var/run/postgresql", userInfo().username],
  ["postgres://service:secret@localhost/kilosnap", "service"],
  ["postgres://localhost/kilosnap?user=service", "service"],
])("%s connects as %s", (databaseUrl, expectedUser) => {
  expect(new Client({ connectionString: addDefaultUser(databaseUrl) }).user).toBe(expectedUser);
});
