// The read-screenshot command, including tesseract.js on a drawn picture.
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { execa } from "execa";
import { afterAll, beforeAll, expect, test } from "vitest";
import { renderScreenshot } from "../../bench/screenshots/render";
import { SCREENSHOT_LINES, SCREENSHOT_SIZE } from "../../dev/samples/catalogue";

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "../..");
const SCREENSHOT = { ...SCREENSHOT_SIZE, lines: SCREENSHOT_LINES };
const EXPECTED_RUN = {
  distanceM: 10_000,
  durationS: 3150,
  startAt: expect.any(String),
  flagged: ["startAt"],
};

const inputDirectory = await mkdtemp(path.join(tmpdir(), "kilosnap-screenshots-"));

beforeAll(async () => {
  await writeFile(path.join(inputDirectory, "my run.json"), `\ufeff${JSON.stringify(SCREENSHOT)}`);
  await writeFile(path.join(inputDirectory, "run.jpg"), await renderScreenshot({ ...SCREENSHOT, seed: 1 }));
  await writeFile(path.join(inputDirectory, "broken.png"), "not a picture");
});
afterAll(() => rm(inputDirectory, { recursive: true }));

async function runCommand(workspace: string, fileNames: string[]) {
  const cwd = path.join(ROOT_DIRECTORY, workspace);
  const filePaths = fileNames.map((fileName) => path.relative(cwd, path.join(inputDirectory, fileName)));
  const { stdout, stderr, exitCode } = await execa({
    cwd,
    reject: false,
  })`npm run -s read-screenshot -- ${filePaths}`;
  return { results: stdout.split("\n").map((line) => JSON.parse(line)), stderr, exitCode };
}

test("reads a picture and a file of lines by relative paths in dev/", async () => {
  const output = await runCommand("dev", ["run.jpg", "my run.json"]);
  expect(output).toMatchObject({ results: [EXPECTED_RUN, EXPECTED_RUN], exitCode: 0 });
});

test("from the root, names an unreadable file and still prints a line for each file", async () => {
  const blankRun = {
    distanceM: null,
    durationS: null,
    startAt: null,
    flagged: ["distanceM", "durationS", "startAt"],
  };
  expect(await runCommand(".", ["broken.png", "my run.json"])).toEqual({
    results: [blankRun, EXPECTED_RUN],
    stderr: expect.stringMatching(/broken\.png: .*unsupported image format/),
    exitCode: 1,
  });
});
