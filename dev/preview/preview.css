/* Inter resembles the phones' system fonts. */
[dir='auto']:not([style*='ionicons'], [style*='material-community']),
input,
textarea {
  font-family: Inter, system-ui, sans-serif !important;
}

/* A phone mirrors the alignment of text in a right-to-left layout. */
[dir='rtl'] [dir='auto'][style*='text-align: left'] {
  text-align: right !important;
}

/* On a phone, text shrinks below its longest word, and a multiline field grows with its text. */
[dir='auto'] {
  min-width: 0;
}

textarea {
  field-sizing: content;
}

input:focus,
textarea:focus {
  outline: none;
}

/* The thumb of a switch is white on a phone, and teal in react-native-web. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: white !important;
}

* {
  scrollbar-width: none;
}
