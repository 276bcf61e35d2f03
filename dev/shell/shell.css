.shell {
  display: flex;
  width: 100vw;
  height: 100vh;
  background: radial-gradient(circle at 60% 35%, #f8f9fb, #d9dfea);
  color: #112552;
  font:
    13px/1.4 system-ui,
    sans-serif;
}

.shell :is(button, select) {
  border: 0;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.shell :focus-visible {
  outline: 2px solid #e0a02e;
  outline-offset: 2px;
}

.shell main {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
}

.toolbar {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 8px 12px;
  padding: 14px 16px 2px;
}

.segmented-control {
  display: flex;
  padding: 3px;
  border-radius: 12px;
  background: white;
  box-shadow: 0 1px 4px #11255224;
}

.segmented-control button {
  padding: 7px 13px;
  border-radius: 9px;
  background: none;
  font-weight: 600;
}

.segmented-control button:hover {
  background: #eef2f8;
}

.segmented-control button[aria-pressed='true'] {
  background: #112552;
  color: white;
}

.device-area {
  position: relative;
  flex: 1;
}

.device {
  position: absolute;
  top: 50%;
  left: 50%;
  translate: -50% -50%;
  overflow: hidden;
  background: black;
  box-shadow:
    0 0 0 10px #0a0d14,
    0 0 0 12px #566076,
    0 30px 60px 6px #11255259;
}

.device iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

.panel {
  display: flex;
  flex: 0 0 280px;
  flex-direction: column;
  gap: 18px;
  padding: 20px;
  overflow-y: auto;
  background: linear-gradient(#112552, #0d1424);
  color: #f2f4f5;
  color-scheme: dark;
}

.panel :is(h1, h2, p) {
  margin: 0;
}

.panel header {
  display: flex;
  align-items: center;
  gap: 12px;
}

.panel h1 {
  font-size: 18px;
}

.panel h2 {
  color: #eecd7e;
  font-size: 11px;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.panel p {
  color: #a9b2c3;
  font-size: 12px;
}

.panel section,
.button-grid {
  display: grid;
  gap: 6px;
}

.button-grid {
  grid-template-columns: 1fr 1fr;
}

.panel :is(button, select) {
  flex: none;
  height: 32px;
  padding: 0 8px;
  border-radius: 9px;
  background: #263659;
}

.panel :is(button, select):hover {
  filter: brightness(1.15);
}

.panel :is(button.primary, select[data-changed='true']) {
  background: #e0a02e;
  color: #112552;
  font-weight: 600;
}

.panel button.primary {
  height: 38px;
}

.panel-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.panel-row select {
  width: 137px;
}

.share-notice {
  position: fixed;
  inset: auto 20px 20px auto;
  width: 280px;
  max-height: 60vh;
  padding: 16px;
  overflow-y: auto;
  border-radius: 16px;
  background: white;
  box-shadow: 0 8px 28px #11255240;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.share-notice h2 {
  margin: 0;
  font-size: 14px;
}

.share-notice button {
  padding: 7px 13px;
  border-radius: 9px;
  background: #eef2f8;
  font-weight: 600;
}
