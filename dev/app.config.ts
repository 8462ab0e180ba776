import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import appConfig from "../app.config";

const { name, slug, scheme, version, userInterfaceStyle, extra } = appConfig;

const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  extra,
  platforms: ["android", "ios", "web"],
  web: { output: "single", favicon: "../assets/icons/icon.png" },
};

export default config;
