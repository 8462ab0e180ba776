export const MAX_RESULTS = 40;

/** Result order. Within a tier, the lower `weight` (derived from frequency) is first. */
export const TIER = {
  exactHeadword: 0,
  headword: 1,
  inflectedForm: 2,
  wholeSense: 3,
  prefix: 4,
  wordInSense: 5,
  wordInSensePrefix: 6,
} as const;

/** A score is `tier * TIER_SIZE + weight`, so every weight is below this value. */
export const TIER_SIZE = 8_000_000;

/**
 * Selects the best `(entry_id, score)` rows for keys from `$key` up to `upperBoundSql`.
 * The build runs it to precompute frequent prefixes, and search runs it for the rest.
 */
export function buildRankingSql(upperBoundSql: string): string {
  return `
    SELECT entry_id, min(weight + ${TIER_SIZE} * CASE
      WHEN key = $key THEN tier
      WHEN tier = ${TIER.wordInSense} THEN ${TIER.wordInSensePrefix}
      ELSE ${TIER.prefix}
    END) AS score
    FROM search_key
    WHERE key >= $key AND key < ${upperBoundSql}
    GROUP BY entry_id ORDER BY score, entry_id LIMIT ${MAX_RESULTS}`;
}

/** Sorts after every key that starts with `$key`. */
export const PREFIX_UPPER_BOUND_SQL = "$key || char(0x10FFFF)";
