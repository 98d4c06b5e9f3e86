import { formatDuration } from '@/utils/format';

import { DEMO_ITEMS, type DemoItem } from './catalog';

function renderPlayer({
  slug,
  delivery,
  heights,
  hasSubtitles,
}: DemoItem): string {
  const attributes = `playsinline preload="metadata" poster="/clips/${slug}.jpg" onplay="this.controls = true"`;
  switch (delivery) {
    case 'mp4':
      return `<video ${attributes}>
        ${heights.map(height => `<source src="/clips/${slug}-${height}.mp4" type="video/mp4">`).join('')}
        ${hasSubtitles ? `<track kind="subtitles" src="/clips/${slug}.vtt" srclang="en" label="English">` : ''}
      </video>`;
    case 'hls':
      return `<video ${attributes} src="/clips/${slug}/master.m3u8"></video>`;
    case 'dash':
      return `<video ${attributes} data-directory="/clips/${slug}"></video><script src="/dashPlayer.js"></script>`;
    case 'audio':
      return `<img src="/clips/${slug}.jpg" alt=""><audio preload="metadata" onplay="this.controls = true" src="/clips/${slug}.m4a"></audio>`;
  }
}

function renderLink({
  slug,
  title,
  delivery,
  durationSeconds,
}: DemoItem): string {
  return `<a href="/watch/${slug}">
    <img src="/clips/${slug}.jpg" alt="">
    <span><b>${title}</b><small>${formatDuration(durationSeconds * 1000)} · ${delivery.toUpperCase()}</small></span>
  </a>`;
}

/** Returns the HTML of item's page, with links to the other items. */
export function renderWatchPage(item: DemoItem): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <script src="/previewBridge.js"></script>
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${item.title} – Field Notes</title>
    <meta property="og:title" content="${item.title}">
    <meta property="og:image" content="/clips/${item.slug}.jpg">
    <link rel="icon" href="data:,">
    <link rel="stylesheet" href="/site.css">
  </head>
  <body>
    <header><a href="/">Field Notes</a></header>
    <figure>
    ${renderPlayer(item)}
    <button aria-label="Play" onclick="document.querySelector('video, audio').play()"></button>
  </figure>
    <main>
      <h1>${item.title}</h1>
      <p>${item.summary}</p>
      <nav>${DEMO_ITEMS.filter(other => other !== item)
        .map(renderLink)
        .join('')}</nav>
    </main>
  </body>
</html>`;
}
