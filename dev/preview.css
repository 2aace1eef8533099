/* Makes the browser's defaults match a phone's. */
html {
  color-scheme: dark;
  background: #060608;
}

* {
  overflow-anchor: none;
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}
