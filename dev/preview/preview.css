/* A phone draws no focus ring or scroll bar, and selects no text on a long press. */
#root * {
  scrollbar-width: none;
  user-select: none;
}

/* Nor can it scroll the whole app to reveal an element. */
#root {
  overflow: clip;
}

#root input {
  outline: none;
  user-select: text;
}

.preview {
  display: flex;
  flex: 1;
  align-items: flex-start;
  justify-content: safe center;
  gap: 32px;
  padding: 24px;
  overflow: auto;
  background: #e4e4e1;
  color: #1a1a1a;
  font: 13px system-ui;
}

.preview iframe {
  flex: none;
  border: 3px solid #1a1a1a;
}

.preview aside,
.preview fieldset {
  display: grid;
  gap: 6px;
}

.preview aside {
  flex: none;
  width: 290px;
}

.preview h1 {
  margin: 0;
  font-size: 16px;
}

.preview label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.preview input[type='file'] {
  width: 150px;
}

#root .preview output {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
  user-select: text;
}

.picker {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  background: #f6f6f8;
  color: #1a1a1a;
  font: 16px system-ui;
}

.picker button {
  min-height: 48px;
  padding: 0 16px;
  border: 0;
  background: none;
  color: #0b57d0;
  font: inherit;
}

.picker header {
  display: flex;
  align-items: center;
  border-bottom: 1px solid #d0d0d4;
}

.picker strong {
  flex: 1;
  padding: 0 16px;
}

.picker main {
  flex: 1;
  overflow: auto;
}

.picker main button {
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: 100%;
  border-bottom: 1px solid #e2e2e6;
  background: #fff;
  color: inherit;
}

.picker main button:disabled {
  color: #767676;
}

.picker footer button {
  width: 100%;
  background: #0b57d0;
  color: #fff;
}
