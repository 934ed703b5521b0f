// POST /dev/ocr: recognises the text of the posted picture for the browser's OCR stand-in.
import type { FastifyInstance } from "fastify";
import { createRecognizer, type Recognizer } from "./recognizer";

const MAX_PICTURE_BYTES = 50 * 1024 * 1024;

export async function ocrRoutes(server: FastifyInstance): Promise<void> {
  // Created on first use, because most runs of the gateway read no picture.
  let recognizer: Promise<Recognizer> | undefined;

  server.addContentTypeParser("*", { parseAs: "buffer" }, (_request, body, done) => done(null, body));
  server.post<{ Body: Buffer }>("/dev/ocr", { bodyLimit: MAX_PICTURE_BYTES }, async (request) => {
    recognizer ??= createRecognizer();
    const { lines } = await (await recognizer).readPicture(request.body);
    return lines;
  });
  server.addHook("onClose", async () => {
    await (await recognizer)?.terminate();
  });
}
