// Order statistics for the tracker's robust estimates.

/** `fraction` 0.5 is the median. Returns 0 when `values` is empty. */
export function getQuantile(values: ArrayLike<number>, fraction: number): number {
  return Float32Array.from(values).sort()[Math.floor((values.length - 1) * fraction)] ?? 0;
}
