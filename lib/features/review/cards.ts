import { batch, observable } from "@legendapp/state";
import { randomUUID } from "expo-crypto";
import { learnerData$ } from "@/lib/storage/learner-data";
import { type ReviewCard, toCardKey } from "@/lib/storage/schema";
import { NEW_CARD_SCHEDULE } from "./scheduler";

export type CardSource = Pick<ReviewCard, "sourceType" | "sourceId">;

/** Ids of cards whose source is not in this release. They stay stored, and are skipped. */
export const orphanedCardIds$ = observable(new Set<string>());

export function listCards(): ReviewCard[] {
  const orphanedIds = orphanedCardIds$.get();
  const cards = Object.values(learnerData$.cards.get());
  return orphanedIds.size === 0 ? cards : cards.filter((card) => !orphanedIds.has(card.id));
}

export function findCard(source: CardSource): ReviewCard | undefined {
  return learnerData$.cards.get()[toCardKey(source)];
}

export function saveCard(card: ReviewCard): void {
  learnerData$.cards[toCardKey(card)].set(card);
}

/** Adds a card, due at once, for each source that has none. */
export function addCards(sources: CardSource[]): void {
  batch(() => {
    for (const source of sources.filter((candidate) => !findCard(candidate))) {
      saveCard({ id: randomUUID(), ...source, dueAt: Date.now(), ...NEW_CARD_SCHEDULE });
    }
  });
}

export function removeCard(source: CardSource): void {
  learnerData$.cards[toCardKey(source)].delete();
}
