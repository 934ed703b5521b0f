// Blanks the metadata of an MP4 or MOV file in place, so that no location leaves the phone.
import type { FileStore } from "../adapters/files.types";

type ByteAccess = Pick<FileStore, "getByteCount" | "readBytes" | "overwriteBytes">;

interface Box {
  type: string;
  startOffset: number;
  contentOffset: number;
  endOffset: number;
}

/**
 * The child boxes that playback needs, by parent. Makers store locations in `udta`, `meta`, `uuid` and boxes
 * of their own, and editors leave old copies in `free`, so every box that is not listed here is blanked.
 */
const PLAYBACK_BOX_TYPES: Partial<Record<string, readonly string[]>> = {
  file: ["ftyp", "moov", "mdat", "moof", "mfra", "sidx"],
  moov: ["mvhd", "trak", "mvex"],
  trak: ["tkhd", "mdia", "edts", "tref", "tapt"],
  mdia: ["mdhd", "hdlr", "minf"],
};

const TYPE_OFFSET = 4;
const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
const FREE_BOX_TYPE = Uint8Array.from("free", (character) => character.charCodeAt(0));
const WRITE_CHUNK_BYTES = 1024 * 1024;

function parseBoxHeader(header: Uint8Array, startOffset: number, parentEndOffset: number): Box {
  const view = new DataView(header.buffer, header.byteOffset, header.byteLength);
  const type = String.fromCharCode(...header.subarray(TYPE_OFFSET, HEADER_BYTES));
  const sizeField = view.getUint32(0);
  // A size field of 1 announces a 64-bit size; 0 extends the box to the end of its parent.
  const isLarge = sizeField === 1;
  const size = isLarge ? view.getUint32(8) * 2 ** 32 + view.getUint32(12) : sizeField;
  const contentOffset = startOffset + (isLarge ? LARGE_HEADER_BYTES : HEADER_BYTES);
  const endOffset = sizeField === 0 ? parentEndOffset : startOffset + size;

  if (endOffset < contentOffset || endOffset > parentEndOffset) {
    throw new Error(`MP4 box at offset=${startOffset} has size=${size}, which does not fit its parent`);
  }
  return { type, startOffset, contentOffset, endOffset };
}

/** The box keeps its size, so the sample offsets in the index stay valid. */
async function blankBox(files: ByteAccess, path: string, box: Box): Promise<void> {
  await files.overwriteBytes(path, box.startOffset + TYPE_OFFSET, FREE_BOX_TYPE);
  for (let offset = box.contentOffset; offset < box.endOffset; offset += WRITE_CHUNK_BYTES) {
    const zeros = new Uint8Array(Math.min(WRITE_CHUNK_BYTES, box.endOffset - offset));
    await files.overwriteBytes(path, offset, zeros);
  }
}

async function listChildBoxes(files: ByteAccess, path: string, parent: Box): Promise<Box[]> {
  const boxes: Box[] = [];
  for (let offset = parent.contentOffset; offset + HEADER_BYTES <= parent.endOffset;) {
    const box = parseBoxHeader(
      await files.readBytes(path, offset, LARGE_HEADER_BYTES),
      offset,
      parent.endOffset,
    );
    boxes.push(box);
    offset = box.endOffset;
  }
  return boxes;
}

/** Resolves to the types that the children of `parent` had. */
async function blankMetadataBoxes(files: ByteAccess, path: string, parent: Box): Promise<string[]> {
  const playbackTypes = PLAYBACK_BOX_TYPES[parent.type];
  if (playbackTypes === undefined) return [];
  const boxes = await listChildBoxes(files, path, parent);
  for (const box of boxes) {
    if (playbackTypes.includes(box.type)) await blankMetadataBoxes(files, path, box);
    else await blankBox(files, path, box);
  }
  return boxes.map((box) => box.type);
}

/** Rejects when the file at `path` is truncated or is not an MP4 or MOV; such a file must not be uploaded. */
export async function blankMp4Metadata(files: ByteAccess, path: string): Promise<void> {
  const file = { type: "file", startOffset: 0, contentOffset: 0, endOffset: await files.getByteCount(path) };
  const topLevelTypes = await blankMetadataBoxes(files, path, file);
  if (!topLevelTypes.includes("moov")) throw new Error(`File path=${path} has no moov box`);
}
