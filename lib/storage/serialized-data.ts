import * as v from "valibot";
import { type LearnerData, learnerDataSchema, toCardKey } from "./schema";

/** Storage and backups hold the large keyed tables as arrays, which are smaller and parse faster. */
export const serializedDataSchema = v.object({
  ...learnerDataSchema.entries,
  cards: v.array(learnerDataSchema.entries.cards.value),
  days: v.array(learnerDataSchema.entries.days.value),
});

export type SerializedData = v.InferOutput<typeof serializedDataSchema>;

function indexRows<Row>(rows: Row[], getKey: (row: Row) => string): Record<string, Row> {
  const rowsByKey: Record<string, Row> = {};
  for (const row of rows) rowsByKey[getKey(row)] = row;
  return rowsByKey;
}

export function serializeData(data: LearnerData): SerializedData {
  return { ...data, cards: Object.values(data.cards), days: Object.values(data.days) };
}

export function deserializeData(data: SerializedData): LearnerData {
  return {
    ...data,
    cards: indexRows(data.cards, toCardKey),
    days: indexRows(data.days, (day) => day.date),
  };
}
