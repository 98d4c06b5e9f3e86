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
  position: relative;
  margin: 0;
}

figure button {
  position: absolute;
  inset: 0;
  width: 100%;
  border: 0;
  background: radial-gradient(circle, #0009 30px, #0000 31px);
  cursor: pointer;
}

figure button::after {
  content: '';
  display: block;
  width: 26px;
  height: 24px;
  margin: auto;
  background: #fff;
  clip-path: polygon(20% 0, 100% 50%, 20% 100%);
}

[controls] ~ button {
  display: none;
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
