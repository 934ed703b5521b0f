// Completes a PostgreSQL URL the way psql does.
import { userInfo } from "node:os";

/** Defaults to the system user. pg itself reads only `$USER`, which services and containers often lack. */
export function addDefaultUser(databaseUrl: string): string {
  if (process.env.PGUSER || /@|[?&]user=/.test(databaseUrl)) return databaseUrl;
  const separator = databaseUrl.includes("?") ? "&" : "?";
  return `${databaseUrl}${separator}user=${encodeURIComponent(userInfo().username)}`;
}
