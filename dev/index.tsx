import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { getAppConfig } from "@/lib/app-config";
import { AppRoot } from "@/lib/root/app-root";
import { createPhoneServices } from "@/lib/root/phone-services";
import { standInAdSlot } from "./ad-slot";
import { createBrowserServices } from "./browser/services";

const createServices = Platform.OS === "web" ? createBrowserServices : createPhoneServices;
const services = { ...createServices(getAppConfig().backendUrl), adSlot: standInAdSlot };

registerRootComponent(() => <AppRoot services={services} />);
