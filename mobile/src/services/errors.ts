// Errors that carry their own wording for the runner.
const GENERIC_MESSAGE = "Something went wrong. Please try again.";

/** `message` is technical; `userMessage` is what a screen shows. */
export class UserFacingError extends Error {
  readonly userMessage: string;

  constructor(message: string, userMessage: string, options?: ErrorOptions) {
    super(message, options);
    this.userMessage = userMessage;
  }
}

export function describeError(error: unknown): string {
  return error instanceof UserFacingError ? error.userMessage : GENERIC_MESSAGE;
}

/** For the nullable `error` of a query or mutation. */
export function describeOptionalError(error: Error | null): string | undefined {
  return error === null ? undefined : describeError(error);
}
