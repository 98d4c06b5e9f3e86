import fs from 'node:fs';
import path from 'node:path';

import { sendBytes } from '@dev/site/sendBytes';
import { startHttpServer } from '@dev/site/startHttpServer';

/**
 * Answers for every host name. A path without a route is a file of mediaDirectory, sent without
 * a useful content type. A route is {body or file, contentType, headers, status, isAllowed}.
 */
export async function startSite(mediaDirectory) {
  const routes = new Map();
  const requests = [];

  const server = await startHttpServer((request, response) => {
    const url = new URL(request.url, `http://${request.headers.host}`);
    requests.push({ url, headers: request.headers });
    const route = routes.get(url.pathname) ?? { file: url.pathname };
    const filePath = route.file && path.join(mediaDirectory, route.file);

    response.setHeaders(
      new Headers({
        'Access-Control-Allow-Origin': '*',
        'Content-Type': route.contentType ?? 'application/octet-stream',
        ...route.headers,
      }),
    );
    if (route.isAllowed?.(request.headers, url) === false) {
      response.writeHead(403).end();
    } else if (route.status || (filePath && !fs.existsSync(filePath))) {
      response.writeHead(route.status ?? 404).end();
    } else {
      const body = filePath
        ? fs.readFileSync(filePath)
        : Buffer.from(route.body);
      const { bytestart = 0, byteend = Infinity } = Object.fromEntries(
        url.searchParams,
      );
      void sendBytes(
        request,
        response,
        body.subarray(Number(bytestart), Number(byteend) + 1),
      );
    }
  });

  const getOrigin = host => `http://${host}:${server.port}`;
  return {
    requests,
    getOrigin,
    pageOrigin: getOrigin('www.site.test'),
    cdnOrigin: getOrigin('cdn.site.test'),
    addRoute: (pathname, route) => routes.set(pathname, route),
    addJson: (pathname, value) =>
      routes.set(pathname, {
        body: JSON.stringify(value),
        contentType: 'application/json',
      }),
    addPage: (pathname, html, route = {}) =>
      routes.set(pathname, {
        body: `<!doctype html>${html}`,
        contentType: 'text/html; charset=utf-8',
        ...route,
      }),
    close: server.close,
  };
}
