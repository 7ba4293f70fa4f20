.panel-page {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 24px;
  padding: 16px;
  overflow: auto;
  background: #dde3df;
  color: #16261c;
  font:
    13px system-ui,
    sans-serif;
}
.panel-page iframe {
  width: 390px;
  max-width: 100%;
  height: min(844px, 100vh - 32px);
  border: 0;
  border-radius: 36px;
  box-shadow: 0 12px 32px #16261c33;
}
.panel-page aside {
  display: grid;
  flex: 1 1 300px;
  gap: 12px;
  max-width: 440px;
  max-height: calc(100vh - 32px);
  overflow: auto;
}
.panel-page section {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  padding: 14px;
  border-radius: 14px;
  background: #fff;
}
.panel-page h2,
.panel-page p {
  width: 100%;
  margin: 0;
  font-size: 13px;
}
.panel-page label {
  display: flex;
  align-items: center;
  gap: 6px;
}
.panel-page button,
.panel-page select {
  padding: 6px 10px;
  border: 0;
  border-radius: 8px;
  background: #e8efeb;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.panel-page button:enabled:active {
  opacity: 0.7;
}
.panel-page .button-group {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
  width: 100%;
}
.button-group span {
  width: 100px;
}
.button-group button:disabled {
  opacity: 0.5;
  cursor: default;
}
/* The preview is tall, so it follows every group of controls. */
.panel-page section:has(.surface-preview) {
  order: 1;
}
