// Worker-thread entry of `detectPeople`.
export { findPersonBoxes as default } from "./models/person-detector";
