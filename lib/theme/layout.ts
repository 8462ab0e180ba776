import { StyleSheet } from "react-native";
import { MAX_COLUMN_WIDTH } from "./metrics";

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  column: { width: "100%", maxWidth: MAX_COLUMN_WIDTH, alignSelf: "center" },
  stack: { gap: 8 },
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  wrap: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
  centered: { alignItems: "center", justifyContent: "center" },
  content: { flexGrow: 1, padding: 16, paddingTop: 8, gap: 16 },
  footer: { paddingHorizontal: 16, paddingVertical: 8, gap: 8 },
});
