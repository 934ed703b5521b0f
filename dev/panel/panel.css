/* The device frame, the phone panel and the simulated system dialogs. */
body.device-frame {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 32px;
  background: #dfe1e6;
}
.device-frame iframe {
  width: 390px;
  height: min(844px, 100vh - 36px);
  border: 8px solid #111318;
  border-radius: 32px;
}
.device-frame aside {
  width: 360px;
  max-height: min(860px, 100vh - 20px);
  overflow-y: auto;
}

.phone-ui {
  color: #111827;
  font:
    13px/1.4 system-ui,
    sans-serif;
}
.phone-ui section,
.phone-ui form {
  display: grid;
  gap: 8px;
}
.phone-ui section {
  margin-bottom: 10px;
  padding: 12px;
  border-radius: 12px;
  background: #f9fafb;
}
.phone-ui h2,
.phone-ui p {
  margin: 0;
  font-size: inherit;
}
.phone-ui header,
.phone-ui label,
.phone-row {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 8px;
}
.phone-ui input {
  max-width: 200px;
}
.phone-ui button {
  padding: 6px 10px;
  border: 1px solid #c9cdd4;
  border-radius: 8px;
  background: white;
  color: inherit;
  cursor: pointer;
}

.phone-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(60px, 1fr));
  gap: 6px;
}
.phone-grid > button {
  padding: 0;
  overflow: hidden;
}
.phone-grid > [aria-pressed="true"] {
  outline: 3px solid #2563eb;
}
.phone-grid img {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  object-fit: cover;
  border-radius: 6px;
}
.phone-grid div button {
  width: 100%;
  margin-top: 2px;
  padding: 2px;
  font-size: 11px;
}

.phone-dialog[open] {
  display: grid;
  gap: 12px;
  width: 100%;
  border: 0;
  border-radius: 16px;
}
.phone-panel-button {
  position: fixed;
  top: 0;
  left: 50%;
  translate: -50%;
  padding: 0 10px;
  border: 0;
  border-radius: 0 0 8px 8px;
  background: #2563eb;
  color: white;
  font:
    10px/14px system-ui,
    sans-serif;
}
.phone-background {
  position: fixed;
  inset: 0;
  z-index: 10000;
  width: 100%;
  border: 0;
  background: #1f2937;
  color: white;
  font:
    15px system-ui,
    sans-serif;
}
.phone-background + .phone-panel-button {
  z-index: 10000;
}
.phone-viewfinder {
  width: 100%;
  height: 100%;
  object-fit: cover;
}

/* react-native-web ignores `thumbColor` on a switch that is on; a phone does not. */
div:has(+ input[role="switch"]) {
  background-color: white !important;
}

/* A covered screen keeps its size on a phone. At size 0, FlashList would mount every row of its list. */
#root div[style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}
