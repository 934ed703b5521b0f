// Prints, as one JSON line per file, the run that the parser reads from pictures or from recognised lines.
import { readFile, stat } from "node:fs/promises";
import path from "node:path";
import { parseScreenshot, type Screenshot } from "@kilosnap/core/screenshot/parse-screenshot";
import { z } from "zod";
import { createRecognizer, type Recognizer } from "./recognizer";

const USAGE = `Usage: npm run -s read-screenshot -- FILE…
FILE is a picture, or a .json file of {width, height, lines: [{text, frame: {left, top, width, height}}]}.`;
const FIELD_NAMES = ["distanceM", "durationS", "startAt"] as const;
const BLANK_RESULT = { distanceM: null, durationS: null, startAt: null, flagged: FIELD_NAMES };

const frameSchema = z.object({ left: z.number(), top: z.number(), width: z.number(), height: z.number() });
const screenshotSchema = z.object({
  width: z.number().positive(),
  height: z.number().positive(),
  lines: z.array(z.object({ text: z.string(), frame: frameSchema })),
});

let recognizer: Recognizer | undefined;

async function loadScreenshot(filePath: string): Promise<Screenshot> {
  const content = await readFile(filePath);
  if (path.extname(filePath).toLowerCase() === ".json") {
    return screenshotSchema.parse(JSON.parse(new TextDecoder().decode(content)));
  }
  recognizer ??= await createRecognizer();
  return recognizer.readPicture(content);
}

async function readRun(filePath: string) {
  const screenshot = await loadScreenshot(filePath);
  // Copying a file resets its time, so it serves for an estimate but is not trusted as the capture time.
  const { mtimeMs } = await stat(filePath);
  const reading = parseScreenshot(screenshot, { capturedAtMs: null, nowMs: mtimeMs, preferredUnit: "km" });
  return {
    distanceM: reading.distanceM.value,
    durationS: reading.durationS.value,
    startAt: reading.startAt.value,
    flagged: FIELD_NAMES.filter((name) => reading[name].flag !== null),
  };
}

const fileNames = process.argv.slice(2);
if (fileNames.length === 0 || fileNames.includes("--help")) {
  console.error(USAGE);
  process.exit(fileNames.length === 0 ? 2 : 0);
}

for (const fileName of fileNames) {
  try {
    // npm runs a script in its package's directory, and INIT_CWD is where the command was typed.
    console.log(JSON.stringify(await readRun(path.resolve(process.env.INIT_CWD ?? "", fileName))));
  } catch (error) {
    console.error(`${fileName}: ${error instanceof z.ZodError ? z.prettifyError(error) : String(error)}`);
    // A line is printed all the same, so that the output stays aligned with the arguments.
    console.log(JSON.stringify(BLANK_RESULT));
    process.exitCode = 1;
  }
}
await recognizer?.terminate();
