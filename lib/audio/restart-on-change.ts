type Setting = { onChange: (listener: () => void) => () => void };

/** Runs `task`, aborting it and running it again whenever `setting` changes, until `signal` aborts. */
export async function restartOnChange<Result>(
  setting: Setting,
  signal: AbortSignal,
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result | "stopped"> {
  while (!signal.aborted) {
    const attempt = new AbortController();
    signal.addEventListener("abort", () => attempt.abort());
    const unsubscribe = setting.onChange(() => attempt.abort());
    const result = await task(attempt.signal).finally(unsubscribe);
    if (!attempt.signal.aborted) return result;
  }
  return "stopped";
}
