import type { OutgoingHttpHeaders } from "node:http";
import type { FastifyInstance } from "fastify";
import { STREAM_FAILURE_MARKER } from "@/lib/backend/protocol";
import type { Dependencies } from "../dependencies";
import { logFailure } from "../error-handler";
import { streamTutorAnswer } from "../tutor";
import { createClientSignal } from "./client-signal";
import { parseRequest, tutorBodySchema } from "./request-schemas";

// Without the last three, clients and proxies buffer the chunks.
const STREAM_HEADERS = {
  "content-type": "text/plain; charset=utf-8",
  "x-content-type-options": "nosniff",
  "cache-control": "no-store, no-transform",
  "x-accel-buffering": "no",
};

export function registerTutorRoute(app: FastifyInstance, dependencies: Dependencies): void {
  app.post("/tutor", async (request, reply) => {
    const body = parseRequest(tutorBodySchema, request.body);
    const response = reply.raw;

    // Headers are sent with the first chunk, so that an earlier failure has an error status.
    function writeChunk(chunk: string): void {
      if (!response.headersSent) {
        reply.headers(STREAM_HEADERS).hijack();
        response.writeHead(200, reply.getHeaders() as OutgoingHttpHeaders);
      }
      response.write(chunk);
    }

    try {
      await streamTutorAnswer(dependencies, body, writeChunk, createClientSignal(reply));
      response.end();
    } catch (error) {
      if (!response.headersSent) throw error;
      logFailure(request, error);
      response.write(STREAM_FAILURE_MARKER, () => response.destroy());
    }
  });
}
