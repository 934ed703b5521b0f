// Finds the connected components of a greyscale image at one threshold.
import type { Size } from "@kilosnap/core/math";
import type { TextFrame } from "@kilosnap/core/screenshot/text-line";

/** In pixels on each side of an edge; it spans the anti-aliasing. */
const EDGE_RADIUS = 2;

export interface GreyImage extends Size {
  pixels: Uint8Array;
}

/** Pixels of row `y` from `left` up to, but excluding, `right`. */
export interface Span {
  y: number;
  left: number;
  right: number;
  /** The union-find link; absent on a component's root. */
  parent: Span | undefined;
}

export interface Component extends TextFrame {
  spans: Span[];
  /** The mean step in brightness across the left and right edges, from 0 to 255. */
  contrast: number;
}

function findRoot(span: Span): Span {
  let root = span;
  while (root.parent) root = root.parent;
  if (root !== span) span.parent = root;
  return root;
}

function listRowSpans({ pixels, width }: GreyImage, y: number, threshold: number): Span[] {
  const spans: Span[] = [];
  for (let x = 0; x < width; x++) {
    const left = x;
    while (x < width && (pixels[y * width + x] ?? 0) > threshold) x++;
    if (x > left) spans.push({ y, left, right: x, parent: undefined });
  }
  return spans;
}

function createComponent({ pixels, width }: GreyImage, spans: Span[]): Component {
  const getPixel = (x: number, y: number) => pixels[y * width + x] ?? 0;
  let [left, right, top, bottom, stepSum] = [Infinity, 0, Infinity, 0, 0];
  for (const span of spans) {
    left = Math.min(left, span.left);
    right = Math.max(right, span.right);
    top = Math.min(top, span.y);
    bottom = Math.max(bottom, span.y + 1);
    stepSum += getPixel(span.left + EDGE_RADIUS - 1, span.y) - getPixel(span.left - EDGE_RADIUS, span.y);
    stepSum += getPixel(span.right - EDGE_RADIUS, span.y) - getPixel(span.right + EDGE_RADIUS - 1, span.y);
  }
  return {
    left,
    top,
    width: right - left,
    height: bottom - top,
    spans,
    contrast: stepSum / spans.length / 2,
  };
}

/** The 8-connected regions that are brighter than `threshold`. */
export function listComponents(image: GreyImage, threshold: number): Component[] {
  const rows = Array.from({ length: image.height }, (_, y) => listRowSpans(image, y, threshold));
  rows.forEach((row, y) => {
    const previousRow = rows[y - 1] ?? [];
    let index = 0;
    for (const span of row) {
      for (let above = previousRow[index]; above && above.left <= span.right; above = previousRow[++index]) {
        if (above.right >= span.left && findRoot(span) !== findRoot(above))
          findRoot(span).parent = findRoot(above);
        if (above.right > span.right) break;
      }
    }
  });

  const spansByRoot = new Map<Span, Span[]>();
  for (const span of rows.flat()) {
    const spans = spansByRoot.get(findRoot(span));
    if (spans) spans.push(span);
    else spansByRoot.set(findRoot(span), [span]);
  }
  return [...spansByRoot.values()].map((spans) => createComponent(image, spans));
}
