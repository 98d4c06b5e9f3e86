html {
  background: #000;
  color-scheme: dark;
}
* {
  scrollbar-width: none;
}
#root input {
  outline: none;
}
/* The picker is a select here; these rules give its list the look of Android's menu. */
#root select,
#root ::picker(select) {
  appearance: base-select;
  border: 0;
}
#root ::picker(select) {
  border-radius: 12px;
  background: #262626;
  box-shadow: 0 8px 32px #000;
  position-try-order: normal;
}
#root option {
  padding: 15px 16px;
  font:
    16px/22px Inter_400Regular,
    sans-serif;
  outline: none;
}
#root option:is(:hover, :focus-visible) {
  background: #ffffff1a;
}
#root option::checkmark {
  display: none;
}
#root select:focus-visible + div {
  background: #262626;
}
#root ::selection {
  background: #e5091480;
}

/* A covered screen keeps its layout, as on a phone; with display: none, its list would lose the scroll offset. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
