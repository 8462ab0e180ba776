import fc from "fast-check";
import { createEmptyLearnerData } from "@/lib/storage/schema";
import backupV1 from "@/test/fixtures/backup-v1.json";
import learnerData from "@/test/fixtures/learner-data.json";
import { buildCard, buildCardTable, buildMetDays } from "@/test/support/builders";
import { PROPERTY_OPTIONS } from "@/test/support/property-options";
import { MAX_BACKUP_BYTES, parseBackup, readBackupFile, serializeBackup } from "./backup-file";

const V1_TEXT = JSON.stringify(backupV1);

test("format version 1 imports whole", () => {
  expect(parseBackup(V1_TEXT)).toEqual({
    backup: { exportedAt: Date.UTC(2027, 0, 7, 12), data: learnerData },
  });
});

test("a file re-saved with a byte order mark, indentation and CRLF imports the same", () => {
  const resaved = `\uFEFF${JSON.stringify(backupV1, null, "\t").replaceAll("\n", "\r\n")}\r\n`;
  expect(parseBackup(resaved)).toEqual(parseBackup(V1_TEXT));
});

test.each([
  ["damaged", "a truncated file", V1_TEXT.slice(0, 200)],
  ["damaged", "an invalid field", V1_TEXT.replace('"ease":2.65', '"ease":"high"')],
  [
    "damaged",
    "a missing table",
    JSON.stringify({ ...backupV1, data: { ...backupV1.data, cards: undefined } }),
  ],
  ["foreign", "other JSON", '{"words":[]}'],
  ["foreign", "an empty file", ""],
  ["newer", "a later version", JSON.stringify({ ...backupV1, version: 99 })],
])("rejects as %s %s", (rejection, _description, text) => {
  expect(parseBackup(text)).toEqual({ rejection });
});

test("an oversized file is rejected without being read", async () => {
  const file = {
    byteLength: MAX_BACKUP_BYTES + 1,
    readText: () => Promise.reject(new Error("Unexpected read")),
  };
  expect(await readBackupFile(file)).toEqual({ rejection: "oversized" });
});

test("import restores whatever export wrote", () => {
  const text = fc.string({ unit: "binary" });
  const cards = fc.array(
    fc
      .record({
        sourceId: fc.nat().map(String),
        dueAt: fc.nat(),
        ease: fc.integer({ min: 130, max: 900 }).map((value) => value / 100),
      })
      .map(buildCard),
  );
  const dates = fc.array(
    fc.nat(30_000).map((day) => new Date(day * 86_400_000).toISOString().slice(0, 10)),
  );
  const history = fc.array(
    fc.record({
      id: fc.uuid(),
      direction: fc.constantFrom("km_fr", "fr_km"),
      input: text,
      output: text,
      createdAt: fc.nat(),
    }),
  );
  fc.assert(
    fc.property(cards, dates, history, (cardList, dateList, records) => {
      const data = {
        ...createEmptyLearnerData(),
        cards: buildCardTable(...cardList),
        days: buildMetDays(...dateList),
        history: records,
      };
      const backup = { exportedAt: 1, data };
      expect(parseBackup(serializeBackup(backup))).toEqual({ backup });
    }),
    PROPERTY_OPTIONS,
  );
});
