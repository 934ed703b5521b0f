// OcrReader on ML Kit, with the script that suits the phone's language.
import TextRecognition, { TextRecognitionScript } from "@react-native-ml-kit/text-recognition";
import { getLocales } from "expo-localization";
import type { OcrReader } from "../src/services/adapters/ocr.types";

const SCRIPTS_BY_LANGUAGE: Record<string, TextRecognitionScript> = {
  zh: TextRecognitionScript.CHINESE,
  yue: TextRecognitionScript.CHINESE,
  ja: TextRecognitionScript.JAPANESE,
  ko: TextRecognitionScript.KOREAN,
  hi: TextRecognitionScript.DEVANAGARI,
  mr: TextRecognitionScript.DEVANAGARI,
  ne: TextRecognitionScript.DEVANAGARI,
};

export function createOcrReader(): OcrReader {
  return {
    async readLines(imageUri) {
      // The iOS module crashes natively on a URI that it cannot load.
      if (!imageUri.startsWith("file://")) throw new Error(`imageUri must be a file:// URI, got ${imageUri}`);
      const script = SCRIPTS_BY_LANGUAGE[getLocales()[0].languageCode ?? ""] ?? TextRecognitionScript.LATIN;
      const { blocks } = await TextRecognition.recognize(imageUri, script);
      return blocks
        .flatMap((block) => block.lines)
        .flatMap(({ text, frame }) => (frame ? { text, frame } : []));
    },
  };
}
