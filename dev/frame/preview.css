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
