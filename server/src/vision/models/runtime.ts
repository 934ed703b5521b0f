// Runs TensorFlow Lite models with LiteRT's WebAssembly build. It blocks: use it on a worker thread only.
import { readFileSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";
import { compileFunction } from "node:vm";
import { loadLiteRt, type LiteRt, Tensor } from "@litertjs/core";
import { removeOutput } from "./model-file";

const require = createRequire(import.meta.url);

export interface ModelSource {
  /** A file of an installed package, as an import specifier. */
  specifier: string;
  /** Where the model starts, when the file is an archive that ends with it. */
  byteOffset?: number;
  /** Width and height of the model's RGB input. */
  inputSide: number;
  /** An output that is neither computed nor returned. */
  omittedOutputIndex?: number;
}

/** Takes `inputSide² × 3` values and resolves to the model's outputs, in order. */
export type ModelRunner = (input: Float32Array<ArrayBuffer>) => Promise<Float32Array[]>;

/** LiteRT loads its Emscripten script as a web worker does, and expects it to define `ModuleFactory`. */
function importScripts(scriptPath: string): void {
  const body = `${readFileSync(scriptPath, "utf8")}\nreturn ModuleFactory;`;
  const evaluateScript = compileFunction(body, ["require", "__dirname"], { filename: scriptPath });
  Object.assign(globalThis, { ModuleFactory: evaluateScript(require, path.dirname(scriptPath)) });
}

function discardMessage(): void {}

async function startRuntime(): Promise<LiteRt> {
  const emscriptenOptions = { print: discardMessage, printErr: discardMessage };
  Object.assign(globalThis, { self: globalThis, importScripts, Module: emscriptenOptions });
  const packageDirectory = path.dirname(require.resolve("@litertjs/core/package.json"));

  // `loadLiteRt` always looks for WebGPU and warns that Node has none.
  const { warn } = console;
  console.warn = discardMessage;
  try {
    return await loadLiteRt(path.join(packageDirectory, "wasm"));
  } finally {
    console.warn = warn;
  }
}

let runtimePromise: Promise<LiteRt> | undefined;

async function compileModel({ specifier, byteOffset, omittedOutputIndex }: ModelSource) {
  runtimePromise ??= startRuntime();
  const [runtime, fileBytes] = await Promise.all([runtimePromise, readFile(require.resolve(specifier))]);
  const modelBytes = fileBytes.subarray(byteOffset);
  if (omittedOutputIndex !== undefined) removeOutput(modelBytes, omittedOutputIndex);
  return runtime.loadAndCompile(modelBytes, { accelerator: "wasm" });
}

/** The model is compiled on the first call of the returned function. */
export function createModelRunner(source: ModelSource): ModelRunner {
  let modelPromise: ReturnType<typeof compileModel> | undefined;

  return async (input) => {
    modelPromise ??= compileModel(source);
    const model = await modelPromise;
    const inputTensor = new Tensor(input, [1, source.inputSide, source.inputSide, 3]);
    const outputTensors = await model.run([inputTensor]).finally(() => inputTensor.delete());
    return outputTensors.map((tensor) => {
      const values = new Float32Array(tensor.toTypedArray());
      tensor.delete();
      return values;
    });
  };
}

export function applySigmoid(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}
