/* A phone swaps left and right text alignment in a right-to-left layout; a browser does not. */
[dir='rtl'] .align-start {
  text-align: right;
}

[dir='rtl'] .align-end {
  text-align: left;
}

/* A phone draws no focus ring inside a field. */
input:focus,
textarea:focus {
  outline: none;
}

/* In a wide window the app keeps the width of a large phone. */
#root {
  max-width: 430px;
  margin-inline: auto;
}

body {
  background: #cfd2c4;
}
