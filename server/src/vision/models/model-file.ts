// Edits a TensorFlow Lite model in memory. The file is a FlatBuffer; field indexes are those of its schema.fbs.
const MODEL_SUBGRAPHS_FIELD = 2;
const SUBGRAPH_OUTPUTS_FIELD = 2;
/** The size of an offset, of a vector's length and of a tensor index. */
const WORD_BYTES = 4;

function followOffset(model: Buffer, position: number): number {
  return position + model.readUInt32LE(position);
}

/** The position of the vector in field `fieldIndex` of the table at `tablePosition`. It starts with its length. */
function findVector(model: Buffer, tablePosition: number, fieldIndex: number): number {
  const vtablePosition = tablePosition - model.readInt32LE(tablePosition);
  const fieldOffset = model.readUInt16LE(vtablePosition + WORD_BYTES + 2 * fieldIndex);
  return followOffset(model, tablePosition + fieldOffset);
}

/** Drops an output, so that the runtime skips the layers that only it needs. Later outputs move up by one. */
export function removeOutput(model: Buffer, outputIndex: number): void {
  const subgraphs = findVector(model, followOffset(model, 0), MODEL_SUBGRAPHS_FIELD);
  const outputs = findVector(model, followOffset(model, subgraphs + WORD_BYTES), SUBGRAPH_OUTPUTS_FIELD);
  const outputCount = model.readUInt32LE(outputs);
  const getItemPosition = (index: number) => outputs + WORD_BYTES * (1 + index);
  model.copyWithin(
    getItemPosition(outputIndex),
    getItemPosition(outputIndex + 1),
    getItemPosition(outputCount),
  );
  model.writeUInt32LE(outputCount - 1, outputs);
}
