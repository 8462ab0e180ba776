import { useState } from "react";
import { removeCard, saveCard } from "./cards";
import type { ReviewItem } from "./review-batch";
import { type Grade, gradeCard } from "./scheduler";

export type ReviewAction = Grade | "remove" | "next";

type ReviewQueue = {
  item: ReviewItem | undefined;
  completedCount: number;
  totalCount: number;
  applyAction: (action: ReviewAction) => void;
  undoAction: () => void;
};

/** Steps through a batch. Each action is stored at once. */
export function useReviewQueue(batch: ReviewItem[]): ReviewQueue {
  // A stack of the remaining items after each action, so that undo is a pop.
  const [queues, setQueues] = useState([batch]);
  const queue = queues[queues.length - 1];

  function applyAction(action: ReviewAction): void {
    const [item, ...remaining] = queue;
    if (action === "remove") {
      removeCard(item.card);
    } else if (action !== "next") {
      const card = gradeCard(item.card, action, Date.now());
      saveCard(card);
      if (action === "again") remaining.push({ ...item, card, isRepeat: true });
    }
    setQueues([...queues, remaining]);
  }

  function undoAction(): void {
    saveCard(queues[queues.length - 2][0].card);
    setQueues(queues.slice(0, -1));
  }

  const completedCount = queues.length - 1;
  return {
    item: queue.at(0),
    completedCount,
    totalCount: completedCount + queue.length,
    applyAction,
    undoAction,
  };
}
