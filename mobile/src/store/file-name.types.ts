// The name of a file inside a project's directory. It holds no separator, so it cannot leave the directory.
import { z } from "zod";

export const fileNameSchema = z.string().regex(/^[\w-]+\.\w+$/);
