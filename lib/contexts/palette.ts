import { createContext, useContext } from "react";
import { type Palette, PALETTES } from "@/lib/theme/palettes";

export const PaletteContext = createContext<Palette>(PALETTES.light);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}
