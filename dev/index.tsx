import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { getAppConfig } from "@/lib/app-config";
import { AppRoot } from "@/lib/root/app-root";
import { createPhoneServices } from "@/lib/root/phone-services";
import { standInAdSlot } from "./ad-slot";
import { startSearchBenchmark } from "./bench/search-page";
import { createBrowserServices } from "./browser/services";

const createServices = Platform.OS === "web" ? createBrowserServices : createPhoneServices;
const services = { ...createServices(getAppConfig().backendUrl), adSlot: standInAdSlot };

const benchmarkEngine =
  Platform.OS === "web" && new URLSearchParams(location.search).get("searchBenchmark");

if (benchmarkEngine) {
  void startSearchBenchmark(benchmarkEngine, services.dictionary);
} else {
  registerRootComponent(() => <AppRoot services={services} />);
}
