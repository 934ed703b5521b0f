// Builds the web app once for all browser tests.
export { prepareWebApp as default } from "../../../dev/browser/web-app";
