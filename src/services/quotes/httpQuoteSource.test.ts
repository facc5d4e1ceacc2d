import { once } from 'node:events';
import { createServer } from 'node:http';

import { createHttpQuoteSource } from './httpQuoteSource';
import { quoteEndpointsSchema } from './quoteEndpoint';

const AS_OF = 1_805_385_600_000; // 2027-03-18T16:00:00Z
const VTI_ITEM = { symbol: 'VTI', last: 301.46, trade_date: AS_OF };
const VTI_QUOTE = { symbol: 'VTI', price: '301.46', asOf: AS_OF };

let requests;
let handleRequest;
const server = createServer((request, response) => {
  requests.push(request);
  handleRequest(request, response);
});

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
beforeEach(() => {
  requests = [];
  respondWith([]);
});
afterAll(() => {
  server.closeAllConnections();
  return once(server.close(), 'close');
});

function respondWith(body) {
  handleRequest = (_, response) => response.end(JSON.stringify(body));
}

function buildEndpoint({ path = 'quotes', ...overrides } = {}) {
  return {
    holdingKinds: ['stock', 'etf'],
    urlTemplate: `http://127.0.0.1:${server.address().port}/${path}?symbols={symbols}`,
    responseFormat: 'list',
    pricePath: 'last',
    timestampPath: 'trade_date',
    timestampUnit: 'ms',
    ...overrides,
  };
}

function getQuotes(symbols, endpointOverrides = [{}], timeoutMs = undefined) {
  const endpoints = quoteEndpointsSchema.parse(endpointOverrides.map(buildEndpoint));
  return createHttpQuoteSource(endpoints, timeoutMs).getQuotes(symbols);
}

const listRequestUrls = () => requests.map(({ url }) => url).sort();

describe('response shapes', () => {
  test('reads a root list with suffixed symbols and times in seconds', async () => {
    respondWith([{ code: 'BRK-B.US', close: 492.6, timestamp: 1_805_385_600 }]);
    const endpoint = {
      symbolTemplate: '{symbol}.US',
      shareClassSeparator: '-',
      symbolPath: 'code',
      pricePath: 'close',
      timestampPath: 'timestamp',
      timestampUnit: 's',
    };

    expect(await getQuotes(['BRK.B'], [endpoint])).toEqual([
      { symbol: 'BRK.B', price: '492.6', asOf: AS_OF },
    ]);
  });

  test('reads a nested list with times in milliseconds', async () => {
    respondWith({ quotes: { quote: [VTI_ITEM], unmatched_symbols: { symbol: 'NONE' } } });

    expect(await getQuotes(['VTI', 'NONE'], [{ itemsPath: 'quotes.quote' }])).toEqual([VTI_QUOTE]);
  });

  test('reads a bare object in place of a list of one', async () => {
    respondWith({ quotes: { quote: VTI_ITEM } });

    expect(await getQuotes(['VTI'], [{ itemsPath: 'quotes.quote' }])).toEqual([VTI_QUOTE]);
  });

  test('reads an object keyed by symbol with ISO times', async () => {
    respondWith({ trades: { VTI: { p: 301.46, t: '2027-03-18T16:00:00.000123456Z' } } });
    const endpoint = {
      responseFormat: 'keyed',
      itemsPath: 'trades',
      pricePath: 'p',
      timestampPath: 't',
      timestampUnit: 'iso',
    };

    expect(await getQuotes(['VTI'], [endpoint])).toEqual([VTI_QUOTE]);
  });

  test.each([
    { last: 0 },
    { last: -1 },
    { last: 'NA' },
    { last: null },
    { last: true },
    { trade_date: 'NA' },
  ])('skips an item with %j and keeps the rest', async (fields) => {
    respondWith([{ ...VTI_ITEM, symbol: 'BND', ...fields }, VTI_ITEM]);

    expect(await getQuotes(['BND', 'VTI'])).toEqual([VTI_QUOTE]);
  });

  test('skips an item that was not requested', async () => {
    respondWith([VTI_ITEM]);

    expect(await getQuotes(['BND'])).toEqual([]);
  });
});

describe('requests', () => {
  test('splits the symbols into batches', async () => {
    await getQuotes(['AAPL', 'BND', 'VTI'], [{ batchSize: 2 }]);

    expect(listRequestUrls()).toEqual(['/quotes?symbols=AAPL,BND', '/quotes?symbols=VTI']);
  });

  test('sends each kind of symbol to its endpoint, URL-encoded', async () => {
    await getQuotes(
      ['VTI', 'BTC-USD', 'AAPL270618C00250000'],
      [
        {},
        { path: 'crypto', holdingKinds: ['crypto'], symbolTemplate: '{symbol}/USD' },
        { path: 'options', holdingKinds: ['option'] },
      ],
    );

    expect(listRequestUrls()).toEqual([
      '/crypto?symbols=BTC%2FUSD',
      '/options?symbols=AAPL270618C00250000',
      '/quotes?symbols=VTI',
    ]);
  });

  test('sends no request for a kind that no endpoint serves', async () => {
    await getQuotes(['BTC-USD']);

    expect(requests).toEqual([]);
  });

  test('sends the configured headers', async () => {
    await getQuotes(['VTI'], [{ headers: { Authorization: 'Bearer test-key' } }]);

    expect(requests[0].headers.authorization).toBe('Bearer test-key');
  });

  test('refuses a configuration with an unencrypted remote URL', () => {
    const endpoint = buildEndpoint({ urlTemplate: 'http://quotes.invalid/{symbols}' });

    expect(() => quoteEndpointsSchema.parse([endpoint])).toThrow('urlTemplate must use https');
  });
});

describe('failures', () => {
  test('rejects with the status of a refusal', async () => {
    handleRequest = (_, response) => response.writeHead(429).end();

    await expect(getQuotes(['VTI'])).rejects.toThrow('status 429');
  });

  test('rejects a body that is not JSON', async () => {
    handleRequest = (_, response) => response.end('<html>Sign in to Wi-Fi</html>');

    await expect(getQuotes(['VTI'])).rejects.toMatchObject({ name: 'SyntaxError' });
  });

  test('does not follow a redirect', async () => {
    handleRequest = (_, response) => response.writeHead(302, { Location: '/moved' }).end();

    await getQuotes(['VTI']).catch(() => undefined);

    expect(listRequestUrls()).toEqual(['/quotes?symbols=VTI']);
  });

  test('keeps the batches that arrived when another times out', async () => {
    handleRequest = (request, response) => {
      if (request.url.endsWith('VTI')) response.end(JSON.stringify([VTI_ITEM]));
    };

    expect(await getQuotes(['BND', 'VTI'], [{ batchSize: 1 }], 2_000)).toEqual([VTI_QUOTE]);
  });
});
