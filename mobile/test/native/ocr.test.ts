// The ML Kit adapter, on a reply in the library's shape.
import { expect, jest, test } from "@jest/globals";
import TextRecognition from "@react-native-ml-kit/text-recognition";
import { getLocales } from "expo-localization";
import { createOcrReader } from "../../native/ocr.adapter";

jest.mock("expo-localization", () => ({ getLocales: jest.fn(() => [{ languageCode: "en" }]) }));

const IMAGE_URI = "file:///cache/run.png";
const frame = { left: 40, top: 300, width: 520, height: 130 };
const lines = [
  { text: "10.00 km", frame, elements: [{ text: "10.00" }, { text: "km" }], recognizedLanguages: [] },
  { text: "52:30", elements: [], recognizedLanguages: [] },
];
const recognize = jest
  .spyOn(TextRecognition, "recognize")
  .mockResolvedValue({ text: "", blocks: [{ text: "", lines, recognizedLanguages: [] }] });

test("returns the lines that have a frame", async () => {
  expect(await createOcrReader().readLines(IMAGE_URI)).toEqual([{ text: "10.00 km", frame }]);
});

test.each([
  ["ko", "Korean"],
  ["ja", "Japanese"],
  ["zh", "Chinese"],
  ["hi", "Devanagari"],
  ["de", "Latin"],
  [null, "Latin"],
])("the language %s selects the %s script", async (languageCode, script) => {
  jest.mocked(getLocales).mockReturnValueOnce([{ languageCode }]);
  await createOcrReader().readLines(IMAGE_URI);
  expect(recognize).toHaveBeenLastCalledWith(IMAGE_URI, script);
});

test("rejects a library URI, which would crash the iOS module", async () => {
  await expect(createOcrReader().readLines("ph://ABC/L0/001")).rejects.toThrow("file://");
});
