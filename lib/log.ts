import { openKeyValueStore } from "./storage/key-value-store";

const LOG_KEY = "text";
const MAX_LOG_LINES = 400;
const MAX_STACK_FRAMES = 6;

const store = openKeyValueStore("log");

/** The log stays on the device until the learner shares it. Never pass learner text to it. */
export function readLog(): string {
  return store.getString(LOG_KEY) ?? "";
}

function appendToLog(level: "WARN" | "ERROR", message: string): void {
  const lines = `${readLog()}\n${new Date().toISOString()} ${level} ${message}`.trim().split("\n");
  try {
    store.set(LOG_KEY, lines.slice(-MAX_LOG_LINES).join("\n"));
  } catch {
    // Storage is full. Throwing here would hide the error that is being logged.
  }
}

export function logWarning(message: string): void {
  appendToLog("WARN", message);
}

export function logError(message: string, error: unknown): void {
  const frames = error instanceof Error ? (error.stack?.match(/^ +at .*/gm) ?? []) : [];
  appendToLog(
    "ERROR",
    [`${message}: ${String(error)}`, ...frames.slice(0, MAX_STACK_FRAMES)].join("\n"),
  );
}
