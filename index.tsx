import { registerRootComponent } from "expo";
import { getAppConfig } from "@/lib/app-config";
import { logError } from "@/lib/log";
import { AppRoot } from "@/lib/root/app-root";
import { createPhoneServices } from "@/lib/root/phone-services";

const defaultErrorHandler = ErrorUtils.getGlobalHandler();
ErrorUtils.setGlobalHandler((error, isFatal) => {
  logError("Uncaught error", error);
  defaultErrorHandler(error, isFatal);
});

const services = createPhoneServices(getAppConfig().backendUrl);

registerRootComponent(() => <AppRoot services={services} />);
