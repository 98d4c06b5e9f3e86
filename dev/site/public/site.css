html {
  scrollbar-width: none;
}
body {
  max-width: 720px;
  margin: 0 auto;
  background: #fff;
  color: #111;
  font:
    15px/1.35 system-ui,
    sans-serif;
}
a {
  color: inherit;
  text-decoration: none;
}
header,
h1 {
  font:
    bold 19px Georgia,
    'Times New Roman',
    serif;
}
header {
  padding: 13px 16px;
}
h1 {
  margin: 0;
  font-size: 22px;
}
figure {
  margin: 0;
}
video,
audio,
img {
  display: block;
  width: 100%;
}
video,
img {
  aspect-ratio: 16 / 9;
  background: #000;
}
main {
  padding: 16px;
}
p {
  margin: 6px 0 16px;
}
p,
small {
  color: #666;
}
nav a {
  display: grid;
  grid-template-columns: 120px 1fr;
  gap: 12px;
  align-items: center;
  margin-bottom: 12px;
  font-size: 14px;
}
nav img {
  border-radius: 8px;
}
small {
  display: block;
}
