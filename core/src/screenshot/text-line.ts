// One line of recognised text, in the shape that the screenshot parser takes.
export interface TextFrame {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface TextLine {
  text: string;
  /** In the image's pixels. */
  frame: TextFrame;
}
