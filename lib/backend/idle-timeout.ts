export type IdleTimeout = {
  /** Aborts when the timer expires or the parent signal aborts. */
  signal: AbortSignal;
  restartTimer: () => void;
  dispose: () => void;
};

/** Unlike a request timeout, an idle timeout never interrupts a stream that is making progress. */
export function startIdleTimeout(timeoutMs: number, parentSignal: AbortSignal): IdleTimeout {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let timer = setTimeout(abortRequest, timeoutMs);
  if (parentSignal.aborted) abortRequest();
  parentSignal.addEventListener("abort", abortRequest);

  return {
    signal: controller.signal,
    restartTimer() {
      clearTimeout(timer);
      timer = setTimeout(abortRequest, timeoutMs);
    },
    dispose() {
      clearTimeout(timer);
      parentSignal.removeEventListener("abort", abortRequest);
    },
  };
}
