// Whether the health prompt has been shown. Neither platform's library reports it.
import { z } from "zod";
import { createValueStore } from "../../src/store/record-store";

export const promptStore = createValueStore(
  { name: "health-prompt", version: 1, schema: z.object({ wasShown: z.boolean() }) },
  { wasShown: false },
);
