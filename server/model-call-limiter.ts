import { APIError as OpenAiError } from "openai";
import { type IdleTimeout, startIdleTimeout } from "@/lib/backend/idle-timeout";
import { ApiError } from "./api-error";

/** Runs one model call under the concurrency limit and the timeout. */
export type ModelCallRunner = <Result>(
  clientSignal: AbortSignal,
  callModel: (timeout: IdleTimeout) => Promise<Result>,
) => Promise<Result>;

/** Upstream messages are dropped, because they can quote the prompt. */
function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const status: unknown = error instanceof OpenAiError ? error.status : undefined;
  const cause =
    typeof status === "number" ? `responded with status ${status}` : "failed or is unreachable";
  return new ApiError(502, "model_failed", `The model server ${cause}`);
}

/** Model servers queue without bound when busy, so excess calls are rejected here. */
export function createModelCallRunner(maxCalls: number, timeoutMs: number): ModelCallRunner {
  let activeCallCount = 0;
  return async (clientSignal, callModel) => {
    if (activeCallCount >= maxCalls) {
      throw new ApiError(
        503,
        "server_busy",
        `The limit of ${maxCalls} concurrent model calls is reached`,
      );
    }
    activeCallCount++;
    const timeout = startIdleTimeout(timeoutMs, clientSignal);
    try {
      return await callModel(timeout);
    } catch (error) {
      if (clientSignal.aborted)
        throw new ApiError(499, "client_closed", "The client closed the connection");
      if (timeout.signal.aborted)
        throw new ApiError(504, "model_timeout", `The model timed out after ${timeoutMs} ms`);
      throw toApiError(error);
    } finally {
      activeCallCount--;
      timeout.dispose();
    }
  };
}
