// Finds the people in an image, on a worker thread.
import type { PersonBox } from "./models/person-detector";
import type findPersonBoxes from "./people.task";
import { createTaskRunner } from "./pool";

export type { PersonBox };

/** Resolves to one box per person, highest score first. The model sees 300×300 pixels: pass a small image. */
export const detectPeople = createTaskRunner<typeof findPersonBoxes>(
  new URL("./people.task.ts", import.meta.url),
);

/** The person whom the picture is most likely about: large and confidently detected. */
export function selectMainPerson(people: readonly PersonBox[]): PersonBox | undefined {
  return people.toSorted((first, second) => second.score * second.height - first.score * first.height)[0];
}
