import { randomUUID } from "expo-crypto";
import debounce from "lodash.debounce";
import { useEffect, useEffectEvent, useState } from "react";
import type { Direction } from "@/lib/backend/protocol";
import { useServices } from "@/lib/contexts/services";
import { logError } from "@/lib/log";
import type { TranslationRecord } from "@/lib/storage/schema";
import { addToHistory } from "./history";

type Translator = {
  /** The last successful translation since the input was empty. */
  record: TranslationRecord | null;
  status: "idle" | "pending" | "failed" | "done";
  retryRequest: () => void;
};

const DEBOUNCE_MS = 400;

/** Translates `input` after a typing pause. A superseded request is aborted and ignored. */
export function useTranslator(input: string, direction: Direction, isEnabled: boolean): Translator {
  const { translateClient } = useServices();
  const [record, setRecord] = useState<TranslationRecord | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);
  if (input === "" && record !== null) setRecord(null);

  const isDone = record?.input === input && record.direction === direction;
  const needsRequest = isEnabled && input !== "" && !isDone;

  const saveOutput = useEffectEvent((output: string) => {
    const nextRecord = { id: randomUUID(), direction, input, output, createdAt: Date.now() };
    addToHistory(nextRecord, record);
    setRecord(nextRecord);
  });

  useEffect(() => {
    if (!needsRequest) return undefined;
    const controller = new AbortController();

    async function sendRequest(): Promise<void> {
      try {
        const output = await translateClient.translateText(
          { direction, text: input },
          controller.signal,
        );
        if (!controller.signal.aborted) saveOutput(output);
      } catch (error) {
        if (controller.signal.aborted) return;
        logError("Translate request failed", error);
        setHasFailed(true);
      }
    }

    const scheduleRequest = debounce(() => void sendRequest(), DEBOUNCE_MS);
    scheduleRequest();
    return () => {
      scheduleRequest.cancel();
      controller.abort();
      setHasFailed(false);
    };
  }, [translateClient, input, direction, needsRequest, retryCount]);

  function getStatus(): Translator["status"] {
    if (isDone) return "done";
    if (!needsRequest) return "idle";
    return hasFailed ? "failed" : "pending";
  }

  return { record, status: getStatus(), retryRequest: () => setRetryCount(retryCount + 1) };
}
