/** Returns the index of the last word that starts at or before `position`, or null if none does. */
export function findWordIndex(wordStarts: number[], position: number): number | null {
  const startedCount = wordStarts.filter((start) => start <= position).length;
  return startedCount === 0 ? null : startedCount - 1;
}
