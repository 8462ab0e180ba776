import axios, { type AxiosInstance, type AxiosProgressEvent } from "axios";
import type { BackendClients, TutorClient } from "./clients";
import { startIdleTimeout } from "./idle-timeout";
import { REQUEST_TIMEOUT_MS, STREAM_FAILURE_MARKER } from "./protocol";

/** Converts the URI of a recording to a value that `FormData` uploads as a file. */
export type RecordingPartFactory = (uri: string) => Blob | Promise<Blob>;

/** React Native's `FormData` streams a local file from this descriptor, in place of a `Blob`. */
function createNativeRecordingPart(uri: string): Blob {
  return { uri, name: "recording.m4a", type: "audio/mp4" } as unknown as Blob;
}

function createTutorClient(http: AxiosInstance): TutorClient {
  return {
    async streamAnswer(request, onText, signal) {
      const idleTimeout = startIdleTimeout(REQUEST_TIMEOUT_MS, signal);
      let isSettled = false;

      function handleProgress({ event }: AxiosProgressEvent): void {
        const xhr = (event as ProgressEvent<XMLHttpRequest> | undefined)?.target;
        // axios throttles progress events, so one can arrive after the request has ended.
        if (isSettled || xhr?.status !== 200) return;
        idleTimeout.restartTimer();
        onText(xhr.responseText.replace(STREAM_FAILURE_MARKER, ""));
      }

      try {
        const { data } = await http.post<string>("/tutor", request, {
          responseType: "text",
          timeout: 0,
          signal: idleTimeout.signal,
          onDownloadProgress: handleProgress,
        });
        onText(data.replace(STREAM_FAILURE_MARKER, ""));
        if (data === "" || data.endsWith(STREAM_FAILURE_MARKER)) {
          throw new Error("POST /tutor ended before the answer was complete");
        }
      } finally {
        isSettled = true;
        idleTimeout.dispose();
      }
    },
  };
}

/** A captive portal answers 200 with HTML, so the expected field is verified. */
function readStringField(body: unknown, field: string): string {
  const value = (body as Record<string, unknown> | null)?.[field];
  if (typeof value !== "string") throw new Error(`Response body has no string field "${field}"`);
  return value;
}

export function createHttpClients(
  baseUrl: string,
  createRecordingPart: RecordingPartFactory = createNativeRecordingPart,
): BackendClients {
  // The fetch adapter cannot stream React Native's `Response`.
  const http = axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS, adapter: "xhr" });
  return {
    translateClient: {
      async translateText(request, signal) {
        const response = await http.post<unknown>("/translate", request, { signal });
        return readStringField(response.data, "output");
      },
    },
    tutorClient: createTutorClient(http),
    transcribeClient: {
      async transcribeRecording(uri, language, signal) {
        const form = new FormData();
        form.append("lang", language);
        form.append("audio", await createRecordingPart(uri));
        const response = await http.postForm<unknown>("/transcribe", form, { signal });
        return readStringField(response.data, "text");
      },
    },
  };
}
