import * as v from "valibot";
import { FORMAT_VERSION, migrateTable } from "./migrations";
import { createEmptyLearnerData, type TableName } from "./schema";
import { serializeData, serializedDataSchema } from "./serialized-data";

export type DecodedValue = {
  /** The readable part of the value, or the table's default. */
  data: unknown;
  /** False if rewriting `data` would lose part of the stored value. */
  isLossless: boolean;
};

export const envelopeSchema = v.object({
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
  data: v.unknown(),
});

export function encodeValue(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Drops the invalid items of a collection, or resets the invalid fields of an object. */
function omitInvalidItems(data: unknown, invalidKeys: Set<unknown>, defaults: unknown): unknown {
  if (Array.isArray(data)) return data.filter((_, index) => !invalidKeys.has(index));
  const validEntries = Object.entries(data ?? {}).filter(([key]) => !invalidKeys.has(key));
  return { ...(defaults as object), ...Object.fromEntries(validEntries) };
}

export function decodeValue(table: TableName, text: string): DecodedValue {
  const schema: v.GenericSchema = serializedDataSchema.entries[table];
  const defaults = serializeData(createEmptyLearnerData())[table];
  try {
    const envelope = v.parse(envelopeSchema, JSON.parse(text));
    const data = migrateTable(table, envelope.data, envelope.version);
    const result = v.safeParse(schema, data);
    if (result.success)
      return { data: result.output, isLossless: envelope.version <= FORMAT_VERSION };

    const invalidKeys = new Set(result.issues.map((issue) => issue.path?.[0].key));
    return {
      data: v.parse(schema, omitInvalidItems(data, invalidKeys, defaults)),
      isLossless: false,
    };
  } catch {
    return { data: defaults, isLossless: false };
  }
}
