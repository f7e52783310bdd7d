html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
}

/* Inter stands in for the phone's system font. */
* {
  font-family: 'Inter Variable', sans-serif !important;
}

/* Phones grow a multiline input with its text, and draw no focus ring around inputs. */
textarea {
  field-sizing: content;
  resize: none;
}

input,
textarea {
  outline: none;
}

.pdf-view {
  flex: 1;
  border: 0;
}
