import { useEffect, useState } from "react";
import type { DictionaryDatabase } from "@/lib/catalog/database";
import { useServices } from "@/lib/contexts/services";
import { logError } from "@/lib/log";

export type DictionaryQuery<Data> = {
  data: Data | undefined;
  hasFailed: boolean;
  retryQuery: () => void;
};

/**
 * Runs `runQuery` whenever it or `input` changes; both must be referentially stable. The previous
 * data stays until the new data arrives, and superseded results are dropped.
 */
export function useDictionaryQuery<Input, Data>(
  runQuery: (database: DictionaryDatabase, input: Input) => Promise<Data>,
  input: Input,
): DictionaryQuery<Data> {
  const { dictionary } = useServices();
  const [state, setState] = useState<{ data?: Data; hasFailed: boolean }>({ hasFailed: false });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    runQuery(dictionary, input).then(
      (data) => {
        if (isCurrent) setState({ data, hasFailed: false });
      },
      (error: unknown) => {
        logError("Dictionary query failed", error);
        if (isCurrent) setState({ hasFailed: true });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [dictionary, runQuery, input, retryCount]);

  function retryQuery(): void {
    setState({ hasFailed: false });
    setRetryCount(retryCount + 1);
  }

  return { data: state.data, hasFailed: state.hasFailed, retryQuery };
}
