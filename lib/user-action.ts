import { showToast } from "./components/toast";
import { i18n } from "./i18n";
import { logError } from "./log";

/** Runs a press handler that may throw or reject. A failure is logged and shown to the learner. */
export function runUserAction(actionName: string, action: () => Promise<void> | void): void {
  new Promise((resolve) => resolve(action())).catch((error: unknown) => {
    logError(`${actionName} failed`, error);
    showToast(i18n.t("common.actionFailed"), { tone: "wrong" });
  });
}
