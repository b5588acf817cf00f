import http from 'node:http';
import { createSourceFetcher } from '../../src/services/sourceFetcher';

function sendBody(request, response, body) {
  const bytes = Buffer.from(body);
  const range = /^bytes=(\d*)-(\d*)$/.exec(request.headers.range);
  if (!range) return response.end(bytes);
  const lastIndex = bytes.length - 1;
  const start = range[1] ? Number(range[1]) : Math.max(0, bytes.length - Number(range[2]));
  const end = range[1] && range[2] ? Math.min(Number(range[2]), lastIndex) : lastIndex;
  response.writeHead(206, {
    'Accept-Ranges': 'bytes',
    'Content-Range': `bytes ${start}-${end}/${bytes.length}`,
  });
  return response.end(bytes.subarray(start, end + 1));
}

/**
 * Starts a loopback server in place of the publishers, for each test of the calling file. A key of
 * `files` is a part of a URL, and its value is a body or a function `(request, response)`. Other URLs
 * return 404.
 */
export function setUpPublisherServer() {
  const publisher = {
    fetchSource(sourceId, files, since = null) {
      publisher.files = files;
      return publisher.sourceFetcher.fetch(sourceId, since);
    },
  };
  const server = http.createServer((request, response) => {
    publisher.requests.push(request);
    const file = Object.entries(publisher.files).find(([urlPart]) => request.url.includes(urlPart))?.[1];
    if (file === undefined) response.writeHead(404).end();
    else if (typeof file === 'function') file(request, response);
    else sendBody(request, response, file);
  });

  beforeAll(async () => {
    await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
    publisher.origin = `http://127.0.0.1:${server.address().port}`;
    publisher.resolveUrl = (url) => `${publisher.origin}/${url.split('://')[1]}`;
    publisher.sourceFetcher = createSourceFetcher({ resolveUrl: publisher.resolveUrl });
  });
  beforeEach(() => {
    publisher.files = {};
    publisher.requests = [];
  });
  afterAll(() => {
    server.closeAllConnections();
    server.close();
  });
  return publisher;
}

/** Returns {period: value} of one series of SourceData. */
export function getValues({ observations }, seriesId) {
  const seriesObservations = observations.filter((observation) => observation.seriesId === seriesId);
  return Object.fromEntries(seriesObservations.map(({ period, value }) => [period, value]));
}
