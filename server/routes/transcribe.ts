import type { FastifyInstance, FastifyRequest } from "fastify";
import { ApiError } from "../api-error";
import type { Dependencies } from "../dependencies";
import { transcribeSpeech } from "../transcription";
import { createClientSignal } from "./client-signal";
import { parseRequest, transcribeFormSchema } from "./request-schemas";

async function readForm(request: FastifyRequest): Promise<Record<string, unknown>> {
  if (!request.isMultipart()) {
    throw new ApiError(415, "invalid_request", "Content-Type must be multipart/form-data");
  }
  const fields: [string, unknown][] = [];
  try {
    for await (const part of request.parts()) {
      const value =
        part.type === "file"
          ? new File([new Uint8Array(await part.toBuffer())], part.filename, {
              type: part.mimetype,
            })
          : part.value;
      fields.push([part.fieldname, value]);
    }
  } catch (error) {
    if (error instanceof Error && "statusCode" in error) throw error;
    throw new ApiError(400, "invalid_request", "The multipart body is malformed");
  }
  return Object.fromEntries(fields);
}

export function registerTranscribeRoute(app: FastifyInstance, dependencies: Dependencies): void {
  app.post("/transcribe", async (request, reply) => {
    const { audio, lang } = parseRequest(transcribeFormSchema, await readForm(request));
    return { text: await transcribeSpeech(dependencies, audio, lang, createClientSignal(reply)) };
  });
}
