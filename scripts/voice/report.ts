import { formatDistanceStrict } from "date-fns";

const REPORT_INTERVAL_MS = 5000;
const MAX_LISTED_PROBLEMS = 20;

/** Returns a function that prints the progress and the time left to stderr, at intervals. */
export function createProgressReporter(): (doneCount: number, totalCount: number) => void {
  let startTime: number | undefined;
  let lastReportTime = 0;
  return (doneCount, totalCount) => {
    startTime ??= performance.now();
    const elapsedMs = performance.now() - startTime;
    if (elapsedMs - lastReportTime < REPORT_INTERVAL_MS) return;
    lastReportTime = elapsedMs;
    const timeLeft = formatDistanceStrict(0, (elapsedMs / doneCount) * (totalCount - doneCount));
    console.error(`Rendered ${doneCount} of ${totalCount} clips, ${timeLeft} left`);
  };
}

export function formatProblems(problems: string[]): string {
  const omittedCount = problems.length - MAX_LISTED_PROBLEMS;
  const lines = problems.slice(0, MAX_LISTED_PROBLEMS);
  return (omittedCount > 0 ? [...lines, `and ${omittedCount} more`] : lines).join("\n");
}
