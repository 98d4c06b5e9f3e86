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
.preview {
  height: 100%;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: #26262a;
  color: #fff;
  font:
    15px system-ui,
    sans-serif;
}
.phone {
  flex: none;
  width: 390px;
  height: min(812px, 100vh - 80px);
  padding: 20px 0 12px;
  border: 6px solid #0d0d0f;
  border-radius: 40px;
  outline: 1px solid #48484e;
  background: #000;
  overflow: hidden;
}
.phone.landscape {
  width: 812px;
  height: 390px;
  padding: 0 16px;
}
.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}
.phone.background iframe {
  opacity: 0.25;
  pointer-events: none;
}
.preview aside {
  width: 220px;
}
.preview h1 {
  font-size: 20px;
}
.preview p {
  color: #aaa;
}
.preview label {
  display: flex;
  justify-content: space-between;
  padding: 14px 0;
  border-top: 1px solid #3a3a3f;
  cursor: pointer;
}
.preview input {
  width: 18px;
  accent-color: #e50914;
}
