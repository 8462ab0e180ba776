import type { DictionaryDatabase } from "@/lib/catalog/database";
import type { ReviewCard } from "@/lib/storage/schema";
import { type CardContent, loadCardContents } from "./card-content";
import { listCards, orphanedCardIds$ } from "./cards";
import { selectDueCards } from "./scheduler";

/** `isRepeat`: the ungraded second showing of a card that was graded Again. */
export type ReviewItem = { card: ReviewCard; content: CardContent; isRepeat: boolean };

const BATCH_SIZE = 20;

/** Loads the cards that have been due the longest, skipping those whose source is gone. */
export async function loadReviewBatch(
  database: DictionaryDatabase,
  now: number,
): Promise<ReviewItem[]> {
  const cards = selectDueCards(listCards(), now)
    .sort((a, b) => a.dueAt - b.dueAt)
    .slice(0, BATCH_SIZE);
  const contents = await loadCardContents(database, cards);
  const items: ReviewItem[] = [];
  cards.forEach((card, index) => {
    const content = contents[index];
    if (content) items.push({ card, content, isRepeat: false });
    else orphanedCardIds$.add(card.id);
  });
  return items.length < cards.length ? loadReviewBatch(database, now) : items;
}
