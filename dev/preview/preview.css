/* Inter resembles the phones' system fonts. Icons set their font inline. */
[dir='auto']:not([style*='font-family']),
input,
textarea {
  font-family: Inter, system-ui, sans-serif !important;
}

input:focus,
textarea:focus {
  outline: none;
}

* {
  scrollbar-width: none;
}
