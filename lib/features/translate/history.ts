import { toSearchKey } from "@/lib/language/search-key";
import { learnerData$ } from "@/lib/storage/learner-data";
import type { TranslationRecord } from "@/lib/storage/schema";

const MAX_HISTORY_RECORDS = 200;

function hasSameInput(a: TranslationRecord, b: TranslationRecord): boolean {
  return a.direction === b.direction && a.input === b.input;
}

/** `previous` is the last result since the box was empty. A record that extends it replaces it. */
export function addToHistory(record: TranslationRecord, previous: TranslationRecord | null): void {
  const extendsPrevious =
    previous?.direction === record.direction &&
    (record.input.startsWith(previous.input) ||
      toSearchKey(record.input).startsWith(toSearchKey(previous.input)));
  const replacedId = extendsPrevious ? previous.id : undefined;
  const others = learnerData$.history
    .peek()
    .filter((other) => other.id !== replacedId && !hasSameInput(other, record));
  learnerData$.history.set([record, ...others].slice(0, MAX_HISTORY_RECORDS));
}

export function isStarred(record: TranslationRecord): boolean {
  return learnerData$.starred.get().some((other) => hasSameInput(other, record));
}

export function toggleStar(record: TranslationRecord): void {
  const others = learnerData$.starred.peek().filter((other) => !hasSameInput(other, record));
  learnerData$.starred.set(isStarred(record) ? others : [{ ...record }, ...others]);
}

/** Starred translations are kept. */
export function clearHistory(): void {
  learnerData$.assign({ history: [], recentEntryIds: [] });
}
