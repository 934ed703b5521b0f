// Darkens the top-left of a picture, so that light text stays legible on snow and sky.
import { Artwork } from "../../../components/Artwork";

const SCRIM = `
  <defs>
    <linearGradient id="scrim" x1="0" y1="0" x2="1" y2="1">
      <stop offset="0" stop-color="#000000" stop-opacity="0.55"/>
      <stop offset="0.9" stop-color="#000000" stop-opacity="0"/>
    </linearGradient>
  </defs>
  <rect width="400" height="500" fill="url(#scrim)"/>`;

export function PhotoScrim() {
  return <Artwork content={SCRIM} />;
}
