import { createMMKV, type MMKV } from "react-native-mmkv";

export type KeyValueStore = Pick<MMKV, "getString" | "set" | "remove" | "getAllKeys">;

export function openKeyValueStore(id: "learner" | "log"): KeyValueStore {
  // By default MMKV discards the whole file after a checksum error.
  return createMMKV({ id, recoveryStrategy: "recover-on-error", compareBeforeSet: true });
}
