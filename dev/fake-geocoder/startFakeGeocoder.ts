import { createServer } from 'node:http';
import { listenOnLoopback, type RunningServer } from '../stack/listen';
import { searchPlaces } from './searchPlaces';

/** Serves Nominatim's GET /search. A query that contains "unavailable" is answered with 503. */
export function startFakeGeocoder(port: number): Promise<RunningServer> {
  const server = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url ?? '/', 'http://localhost');
    const query = searchParams.get('q') ?? '';
    if (pathname !== '/search') {
      response.writeHead(404).end();
    } else if (query.toLowerCase().includes('unavailable')) {
      response.writeHead(503).end();
    } else {
      const places = searchPlaces(query).slice(0, Number(searchParams.get('limit') ?? 10));
      response.setHeader('Content-Type', 'application/json').end(JSON.stringify(places));
    }
  });
  return listenOnLoopback(server, port);
}
