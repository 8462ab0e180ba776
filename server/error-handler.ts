import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { ApiError } from "./api-error";

const BUSY_RETRY_AFTER_SECONDS = 2;

function toResponseError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, message } = error as FastifyError;
  if (statusCode >= 500) return new ApiError(500, "internal_error", "Internal server error");
  const code = { 413: "payload_too_large", 429: "rate_limited" }[statusCode] ?? "invalid_request";
  return new ApiError(statusCode, code, message);
}

/** Logs server-side failures. An unexpected error's message is omitted: it could quote a request. */
export function logFailure(request: FastifyRequest, error: unknown): void {
  const { statusCode, code, message } = toResponseError(error);
  if (statusCode < 500) return;
  const frames =
    error instanceof ApiError ? undefined : (error as Error).stack?.match(/^ +at .*/gm);
  request.log.error({ code, frames }, message);
}

export function handleError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  logFailure(request, error);
  const { statusCode, code, message } = toResponseError(error);
  if (code === "server_busy") reply.header("retry-after", BUSY_RETRY_AFTER_SECONDS);
  reply.code(statusCode).send({ error: code, message });
}
