import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";
import { usePalette } from "@/lib/contexts/palette";
import type { ColorName } from "@/lib/theme/palettes";

const GLYPHS = {
  home: "home-variant",
  translate: "translate",
  dictionary: "book-search",
  learn: "school",
  back: "arrow-left",
  forward: "chevron-right",
  previous: "chevron-left",
  close: "close",
  settings: "cog",
  search: "magnify",
  swap: "swap-horizontal",
  paste: "content-paste",
  copy: "content-copy",
  share: "share-variant",
  starred: "star",
  unstarred: "star-outline",
  enlarge: "arrow-expand",
  history: "history",
  reader: "text-box-search-outline",
  microphone: "microphone",
  speaker: "volume-high",
  play: "play",
  playAll: "playlist-play",
  stop: "stop",
  send: "arrow-up",
  tutor: "chat-question",
  saved: "bookmark-check",
  unsaved: "bookmark-plus-outline",
  report: "flag-outline",
  retry: "refresh",
  undo: "undo",
  delete: "trash-can-outline",
  offline: "wifi-off",
  warning: "alert-circle-outline",
  info: "information-outline",
  confirm: "check",
  correct: "check-circle",
  wrong: "close-circle",
  selected: "radiobox-marked",
  unselected: "radiobox-blank",
  toggleOn: "toggle-switch",
  toggleOff: "toggle-switch-off-outline",
  explanation: "book-open-variant",
  streak: "fire",
  review: "cards",
  locked: "lock-outline",
  inProgress: "progress-clock",
  recommended: "arrow-right-circle",
  conversation: "forum",
  grammar: "puzzle",
  verbs: "table-large",
  numbers: "clock-time-four",
  sounds: "ear-hearing",
  practice: "gamepad-variant",
  drill: "dice-multiple",
  pairs: "vector-link",
  wordOrder: "reorder-horizontal",
  dictation: "headphones",
  gender: "gender-male-female",
  conjugation: "pencil",
} as const;

export const ICON_FONT_ASSETS = MaterialCommunityIcons.font as Record<string, number>;

export type IconName = keyof typeof GLYPHS;

type Props = { name: IconName; size?: number; color?: ColorName };

export function Icon({ name, size = 24, color = "text" }: Props): ReactElement {
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={GLYPHS[name]}
      size={size}
      color={usePalette()[color]}
    />
  );
}
