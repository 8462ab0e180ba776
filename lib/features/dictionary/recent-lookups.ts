import { learnerData$ } from "@/lib/storage/learner-data";

const MAX_RECENT_LOOKUPS = 30;

export function addRecentLookup(entryId: number): void {
  const otherIds = learnerData$.recentEntryIds.peek().filter((id) => id !== entryId);
  learnerData$.recentEntryIds.set([entryId, ...otherIds].slice(0, MAX_RECENT_LOOKUPS));
}
