/** Plays the demo's DASH clip through Media Source Extensions, so the video has a blob: source. */
const video = document.querySelector('video');
const { directory } = video.dataset;
const mediaSource = new MediaSource();

async function appendRepresentation(representation) {
  const { id } = representation;
  const type = `${representation.getAttribute('mimeType')}; codecs="${representation.getAttribute('codecs')}"`;
  const sourceBuffer = mediaSource.addSourceBuffer(type);
  const segmentCount = [...representation.querySelectorAll('S')].reduce(
    (count, entry) => count + 1 + Number(entry.getAttribute('r')),
    0,
  );
  const segmentNames = Array.from(
    { length: segmentCount },
    (_, index) => `chunk-stream${id}-${String(index + 1).padStart(5, '0')}.m4s`,
  );

  for (const name of [`init-stream${id}.m4s`, ...segmentNames]) {
    const response = await fetch(`${directory}/${name}`);
    sourceBuffer.appendBuffer(await response.arrayBuffer());
    await new Promise(resolve =>
      sourceBuffer.addEventListener('updateend', resolve, { once: true }),
    );
  }
}

async function loadManifest() {
  const response = await fetch(`${directory}/manifest.mpd`);
  const manifest = new DOMParser().parseFromString(
    await response.text(),
    'text/xml',
  );
  await Promise.all(
    [...manifest.querySelectorAll('Representation:first-of-type')].map(
      appendRepresentation,
    ),
  );
  mediaSource.endOfStream();
}

mediaSource.addEventListener('sourceopen', loadManifest, { once: true });
video.src = URL.createObjectURL(mediaSource);
