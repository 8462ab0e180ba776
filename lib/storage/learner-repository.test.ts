import { createRange } from "@/lib/collections";
import storedValuesV1 from "@/test/fixtures/storage-v1.json";
import learnerData from "@/test/fixtures/learner-data.json";
import {
  buildCard,
  buildCardTable,
  buildMetDays,
  createMemoryStore,
} from "@/test/support/builders";
import type { KeyValueStore } from "./key-value-store";
import { LearnerRepository } from "./learner-repository";
import { migrateTable } from "./migrations";
import { createEmptyLearnerData } from "./schema";

const DATA = {
  ...createEmptyLearnerData(),
  cards: buildCardTable(buildCard()),
  days: buildMetDays("2027-01-07"),
};

function createPopulatedStore() {
  const store = createMemoryStore();
  new LearnerRepository(store).replaceData(DATA);
  return store;
}

function loadData(store: KeyValueStore) {
  return new LearnerRepository(store).loadData(() => undefined);
}

function listQuarantinedValues(store: KeyValueStore) {
  return store
    .getAllKeys()
    .filter((key) => key.startsWith("quarantine/"))
    .map(store.getString);
}

test("format version 1 loads whole", () => {
  expect(loadData(createMemoryStore(new Map(Object.entries(storedValuesV1))))).toEqual(learnerData);
});

test("saving one card writes one shard", () => {
  const store = createMemoryStore();
  const repository = new LearnerRepository(store);
  const cards = buildCardTable(
    ...createRange(1000).map((id) => buildCard({ sourceId: String(id) })),
  );
  repository.saveTable("cards", cards);
  const setValue = jest.spyOn(store, "set");
  repository.saveTable("cards", cards, ["entry:7"]);
  expect(setValue).toHaveBeenCalledTimes(1);
});

test("emptying a sharded table removes its loaded rows", () => {
  const store = createPopulatedStore();
  const repository = new LearnerRepository(store);
  repository.loadData(() => undefined);
  repository.saveTable("cards", {});
  expect(loadData(store).cards).toEqual({});
});

test("a row whose save failed is written by the retry", () => {
  const store = createMemoryStore();
  const repository = new LearnerRepository(store);
  jest.spyOn(store, "set").mockImplementationOnce(() => {
    throw new Error("No space left");
  });
  expect(() => repository.saveTable("cards", DATA.cards, ["entry:408"])).toThrow("No space left");
  repository.retryFailedSaves();
  expect(loadData(store).cards).toEqual(DATA.cards);
});

test("a corrupt chat leaves the other tables intact", () => {
  const store = createPopulatedStore();
  store.set("1/chat", "{not json");
  expect(loadData(store)).toEqual(DATA);
});

test("a quarantined value is never overwritten", () => {
  const store = createPopulatedStore();
  for (const text of ["{first", "{second"]) {
    store.set("1/chat", text);
    loadData(store);
  }
  new LearnerRepository(store).replaceData(DATA);
  expect(listQuarantinedValues(store)).toEqual(["{first", "{second"]);
});

test("the valid items of a partly invalid value are kept", () => {
  const store = createPopulatedStore();
  store.set("1/recentEntryIds", JSON.stringify({ version: 1, data: [4, "invalid", 8] }));
  expect(loadData(store).recentEntryIds).toEqual([4, 8]);
});

test("a value from a newer version is quarantined", () => {
  const store = createPopulatedStore();
  const text = JSON.stringify({ version: 99, data: [4] });
  store.set("1/recentEntryIds", text);
  loadData(store);
  expect(listQuarantinedValues(store)).toEqual([text]);
});

test("a replacement that fails half-way changes nothing", () => {
  const store = createPopulatedStore();
  const fullStore: KeyValueStore = {
    ...store,
    set(key, value) {
      if (key.endsWith("/chat")) throw new Error("No space left");
      store.set(key, value);
    },
  };
  expect(() => new LearnerRepository(fullStore).replaceData(createEmptyLearnerData())).toThrow(
    "No space left",
  );
  expect(loadData(store)).toEqual(DATA);
});

test("migrations run in order from the stored version", () => {
  const migrations = ["to2", "to3", "to4"].map((step) => ({
    chat: (data: unknown) => [...(data as string[]), step],
  }));
  expect(migrateTable("chat", [], 2, migrations)).toEqual(["to3", "to4"]);
});
