// The JSON logger. Its serializers keep addresses, tokens and user data out of the log.
import type { FastifyRequest } from "fastify";
import { pino, type LevelWithSilent, type Logger } from "pino";

export function createLogger(level: LevelWithSilent): Logger {
  return pino({
    level,
    serializers: {
      // Fastify's default adds the client's IP address and the query string.
      req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
      // Pino's default copies every property, and pg's errors carry row values and connection settings.
      err: ({ name, code, message, stack }: NodeJS.ErrnoException) => ({ name, code, message, stack }),
    },
  });
}
