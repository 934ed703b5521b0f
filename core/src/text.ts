// Wording helpers for user-facing text.

/** "1 run", "2 runs". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}
