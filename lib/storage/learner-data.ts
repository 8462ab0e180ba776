import { observable, type Observable } from "@legendapp/state";
import { logError, logWarning } from "@/lib/log";
import { openKeyValueStore } from "./key-value-store";
import { LearnerRepository } from "./learner-repository";
import { type LearnerData, TABLE_NAMES } from "./schema";

/** A storage problem that the learner has not yet been told about. */
export const storageProblem$ = observable<"unreadable" | "saveFailed" | null>(null);

const repository = new LearnerRepository(openKeyValueStore("learner"));

/** All learner data. Every change is saved synchronously. */
export const learnerData$ = observable<LearnerData>(
  repository.loadData((storageKey) => {
    logWarning(`Quarantined the unreadable value at key "${storageKey}"`);
    storageProblem$.set("unreadable");
  }),
);

export const settings$ = learnerData$.settings;

function runSave(saveChanges: () => void): void {
  try {
    saveChanges();
  } catch (error) {
    logError("Failed to save learner data", error);
    storageProblem$.set("saveFailed");
  }
}

export function retryFailedSaves(): void {
  runSave(() => repository.retryFailedSaves());
}

for (const table of TABLE_NAMES) {
  (learnerData$[table] as Observable<unknown>).onChange(({ value, changes }) => {
    const isRowChange = changes.every(({ path }) => path.length > 0);
    const changedRowKeys = isRowChange ? changes.map(({ path }) => path[0]) : undefined;
    runSave(() => {
      repository.saveTable(table, value, changedRowKeys);
      repository.retryFailedSaves();
    });
  });
}

/** Replaces all data, or throws and changes nothing. */
export function replaceLearnerData(data: LearnerData): void {
  repository.replaceData(data);
  learnerData$.set(data);
}
