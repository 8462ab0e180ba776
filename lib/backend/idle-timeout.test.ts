import { startIdleTimeout } from "./idle-timeout";

jest.useFakeTimers();

test("aborts after the timeout", () => {
  const { signal } = startIdleTimeout(30_000, new AbortController().signal);
  jest.advanceTimersByTime(30_000);
  expect(signal.aborted).toBe(true);
});

test("does not abort while it is restarted in time", () => {
  const { signal, restartTimer } = startIdleTimeout(30_000, new AbortController().signal);
  jest.advanceTimersByTime(29_000);
  restartTimer();
  jest.advanceTimersByTime(29_000);
  expect(signal.aborted).toBe(false);
});
