// Preloaded by each worker thread: on Node 20, `--import tsx` registers its hooks on the main thread only.
import { register } from "tsx/esm/api";

register();
