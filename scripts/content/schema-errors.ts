import type { z } from "zod";

/** Parses `input`, or throws an error that names `location` and each invalid field. */
export function parseWithSchema<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  location: string,
): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const lines = result.error.issues.map(
    (issue) => `${location}: ${issue.path.join(".")}: ${issue.message}`,
  );
  throw new Error(lines.join("\n"));
}
