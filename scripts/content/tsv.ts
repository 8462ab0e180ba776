import { readFileSync } from "node:fs";
import path from "node:path";
import { parse } from "csv-parse/sync";
import { normalizeText } from "@/lib/language/text";

export type TsvRow = { fields: Record<string, string>; /** `file:line` */ location: string };

type ParsedRecord = { record: Record<string, string>; info: { lines: number } };

// The format has no quoting, but spreadsheets add it to some fields when they save.
const QUOTED_FIELD = /^"(?:[^"]|"")*"$/;

function normalizeField(value = ""): string {
  const unquoted = QUOTED_FIELD.test(value) ? value.slice(1, -1).replaceAll('""', '"') : value;
  return normalizeText(unquoted).replaceAll("’", "'");
}

/** Reads a tab-separated file with a header. Missing trailing fields are read as "". */
export function readTsv(filePath: string, requiredColumns: readonly string[]): TsvRow[] {
  const fileName = path.basename(filePath);

  function parseHeader(header: string[]): string[] {
    const columns = header.map((column) => normalizeField(column).toLowerCase());
    const missing = requiredColumns.filter((column) => !columns.includes(column));
    if (missing.length > 0) {
      throw new Error(`the tab-separated header lacks the columns: ${missing.join(", ")}`);
    }
    return columns;
  }

  try {
    const records = parse<ParsedRecord>(readFileSync(filePath), {
      delimiter: "\t",
      record_delimiter: ["\r\n", "\n", "\r"],
      quote: false,
      bom: true,
      trim: true,
      info: true,
      columns: parseHeader,
      relax_column_count_less: true,
      skip_records_with_empty_values: true,
      skip_empty_lines: true,
    });
    return records.map(({ record, info }) => ({
      fields: Object.fromEntries(
        requiredColumns.map((column) => [column, normalizeField(record[column])]),
      ),
      location: `${fileName}:${info.lines}`,
    }));
  } catch (error) {
    throw new Error(`${fileName}: ${(error as Error).message}`, { cause: error });
  }
}
