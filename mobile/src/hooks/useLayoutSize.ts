// The measured size of a view, which is null until its first layout.
import type { Size } from "@kilosnap/core/math";
import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

export function useLayoutSize() {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }

  return { size, handleLayout };
}
