import { Image } from "expo-image";
import type { ReactElement } from "react";
import happy from "@/assets/mascot/happy.svg";
import neutral from "@/assets/mascot/neutral.svg";
import puzzled from "@/assets/mascot/puzzled.svg";

const POSE_ASSETS = { neutral, happy, puzzled };

export type MascotPose = keyof typeof POSE_ASSETS;

export function Mascot({ pose, size }: { pose: MascotPose; size: number }): ReactElement {
  return (
    <Image
      aria-hidden
      alt=""
      source={POSE_ASSETS[pose]}
      contentFit="contain"
      style={{ width: size, height: size }}
    />
  );
}
