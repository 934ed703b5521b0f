// Lays stats out side by side, each as a label above its value.
import type { Point } from "../math";
import type { Stat } from "./content";
import { CAP_HEIGHT } from "./font";
import type { Layer } from "./scene";
import { createLabel, createValue } from "./spans";
import { drawText, measureText } from "./text";

export interface ColumnStyle {
  valueSize: number;
  columnGap: number;
}

const LABEL_HEIGHT = 8;
const LABEL_GAP = 7;

function measureColumn(stat: Stat, valueSize: number): number {
  return Math.max(measureText(createLabel(stat.label)), measureText(createValue(stat, valueSize)));
}

export function getColumnHeight({ valueSize }: ColumnStyle): number {
  return LABEL_HEIGHT + LABEL_GAP + valueSize * CAP_HEIGHT;
}

export function measureColumns(stats: Stat[], { valueSize, columnGap }: ColumnStyle): number {
  const gapCount = Math.max(0, stats.length - 1);
  return stats.reduce((sum, stat) => sum + measureColumn(stat, valueSize), gapCount * columnGap);
}

export function drawColumns(stats: Stat[], style: ColumnStyle, topLeft: Point, color: string): Layer[] {
  const layers: Layer[] = [];
  let x = topLeft.x;
  for (const stat of stats) {
    layers.push(
      drawText(createLabel(stat.label), { x, y: topLeft.y + LABEL_HEIGHT, color }),
      drawText(createValue(stat, style.valueSize), { x, y: topLeft.y + getColumnHeight(style), color }),
    );
    x += measureColumn(stat, style.valueSize) + style.columnGap;
  }
  return layers;
}
