import type { FastifyReply } from "fastify";

/** Returns a signal that aborts when the response closes, as it does when the client leaves. */
export function createClientSignal(reply: FastifyReply): AbortSignal {
  const controller = new AbortController();
  if (reply.raw.destroyed) controller.abort();
  reply.raw.once("close", () => controller.abort());
  return controller.signal;
}
