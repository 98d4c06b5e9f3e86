import fs from 'node:fs';
import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';

import { DEMO_ITEMS } from './catalog';
import { renderWatchPage } from './renderWatchPage';
import { sendBytes } from './sendBytes';
import { type HttpServer, startHttpServer } from './startHttpServer';

const PUBLIC_DIRECTORY = path.join(__dirname, 'public');

export const CLIPS_DIRECTORY = path.join(PUBLIC_DIRECTORY, 'clips');

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.jpg': 'image/jpeg',
  '.js': 'text/javascript',
  '.m2t': 'video/mp2t',
  '.m3u8': 'application/vnd.apple.mpegurl',
  '.m4a': 'audio/mp4',
  '.m4s': 'video/iso.segment',
  '.mp4': 'video/mp4',
  '.mpd': 'application/dash+xml',
  '.vtt': 'text/vtt',
};

interface DemoSiteOptions {
  port?: number;
  /** The rate limit of each video or audio response. */
  bytesPerSecond?: number;
}

/** Serves the "Field Notes" video site on loopback. Any unknown path without an extension is its home page. */
export function startDemoSite({
  port,
  bytesPerSecond,
}: DemoSiteOptions = {}): Promise<HttpServer> {
  function handleRequest(
    request: IncomingMessage,
    response: ServerResponse,
  ): void {
    // The preview requests media from another origin.
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Allow-Headers', '*');
    response.setHeader('Access-Control-Expose-Headers', '*');

    const { pathname } = new URL(`http://localhost${request.url}`);
    const filePath = path.join(PUBLIC_DIRECTORY, pathname);
    const contentType = CONTENT_TYPES[path.extname(pathname)];

    if (request.method === 'OPTIONS') {
      response.writeHead(204).end();
    } else if (path.extname(pathname) === '') {
      const item =
        DEMO_ITEMS.find(({ slug }) => pathname === `/watch/${slug}`) ??
        DEMO_ITEMS[0];
      response
        .writeHead(200, { 'Content-Type': 'text/html; charset=utf-8' })
        .end(renderWatchPage(item));
    } else if (contentType && fs.existsSync(filePath)) {
      const isMedia = /^(video|audio)\//.test(contentType);
      const { size, mtimeMs } = fs.statSync(filePath);
      response
        .setHeader('Content-Type', contentType)
        .setHeader('ETag', `"${size}-${mtimeMs}"`)
        .setHeader('Cache-Control', 'no-store');
      void sendBytes(
        request,
        response,
        fs.readFileSync(filePath),
        isMedia ? bytesPerSecond : undefined,
      );
    } else {
      response.writeHead(404).end();
    }
  }

  return startHttpServer(handleRequest, port);
}
