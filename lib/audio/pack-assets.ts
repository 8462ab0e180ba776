import { Asset } from "expo-asset";

// metro.config.js hides the extended packs from every build except a release.
const packModules = require.context("../../assets/audio", true, /\.pack$/);

export function listPackNames(): string[] {
  return packModules.keys().map((key) => key.slice("./".length, -".pack".length));
}

export function getPackAsset(packName: string): Asset {
  return Asset.fromModule(packModules<number>(`./${packName}.pack`));
}
