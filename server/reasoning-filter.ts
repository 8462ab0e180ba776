const REASONING_DELIMITERS = [
  { open: "<think>", close: "</think>" },
  { open: "<thinking>", close: "</thinking>" },
  { open: "<thought>", close: "</thought>" },
  { open: "<|channel>", close: "<channel|>" },
];

export function containsReasoningMarkup(text: string): boolean {
  return REASONING_DELIMITERS.some(
    ({ open, close }) => text.includes(open) || text.includes(close),
  );
}

/** Returns the text after a leading reasoning block, or "" while the block may still be open. */
function extractAnswerStart(text: string): string {
  const block = REASONING_DELIMITERS.find(
    ({ open }) => text.startsWith(open) || open.startsWith(text),
  );
  if (!block) return text;
  const closeIndex = text.indexOf(block.close);
  return closeIndex < 0 ? "" : text.slice(closeIndex + block.close.length).trimStart();
}

/** Drops the reasoning block that some servers put before the answer. */
export async function* removeReasoning(chunks: AsyncIterable<string>): AsyncGenerator<string> {
  let buffer = "";
  let hasAnswerStarted = false;
  for await (const chunk of chunks) {
    if (hasAnswerStarted) {
      yield chunk;
      continue;
    }
    buffer += chunk;
    const answerStart = extractAnswerStart(buffer.trimStart());
    hasAnswerStarted = answerStart !== "";
    if (hasAnswerStarted) yield answerStart;
  }
}
