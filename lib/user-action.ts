import { showToast } from "./components/toast";
import { i18n } from "./i18n";
import { logError } from "./log";

/** Runs an asynchronous press handler. A failure is logged and shown to the learner. */
export function runUserAction(actionName: string, action: () => Promise<unknown>): void {
  action().catch((error: unknown) => {
    logError(`${actionName} failed`, error);
    showToast(i18n.t("common.actionFailed"), { tone: "wrong" });
  });
}
