// Picks a screenshot, starting as soon as the screen opens, and reads the run from it.
import { skipToken, useMutation, useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { queryKeys } from "../../query/queryKeys";
import type { MediaFile } from "../../services/adapters/library.types";
import { readScreenshot } from "../../services/run-import/screenshot.service";
import { useAdapters } from "../useAdapters";

export function useScreenshotImport() {
  const { files, library, ocr } = useAdapters();
  const [file, setFile] = useState<MediaFile>();

  const { mutate: pickFile, isPending: isPicking } = useMutation({
    mutationFn: () => library.pickFiles("photo", 1),
    onSuccess: ([pickedFile]) => setFile((currentFile) => pickedFile ?? currentFile),
  });
  useEffect(() => pickFile(), [pickFile]);
  useEffect(() => {
    if (file) return () => void files.deleteTemporaryFile(file.uri).catch(console.warn);
  }, [files, file]);

  const reading = useQuery({
    queryKey: queryKeys.screenshot(file?.uri ?? ""),
    queryFn: file ? () => readScreenshot(ocr, file) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  });
  return { file, reading, pickFile, isPicking };
}
