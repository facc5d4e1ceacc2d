import { Lang, parse } from '@ast-grep/napi';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const NETWORK_API_RULE = {
  any: ['identifier', 'property_identifier', 'shorthand_property_identifier'].map((kind) => ({
    kind,
  })),
  regex:
    '^(fetch|prefetch|XMLHttpRequest|WebSocket|EventSource|downloadFileAsync|create(Up|Down)loadTask)$',
};
const WEB_ADDRESS_RULE = { kind: 'string_fragment', regex: '(https?|wss?)://\\w' };

function listReleaseFiles(directory: string, extensionPattern: RegExp) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => extensionPattern.test(fileName) && !fileName.includes('.test.'))
    .map((fileName) => path.join(directory, fileName));
}

const sources = ['index.tsx', ...listReleaseFiles('src', /\.tsx?$/)].map((filePath) => ({
  directory: filePath.split(path.sep).slice(0, 3).join('/'),
  root: parse(
    filePath.endsWith('x') ? Lang.Tsx : Lang.TypeScript,
    readFileSync(filePath, 'utf8'),
  ).root(),
}));

function listMatchingDirectories(rule: object) {
  const matches = sources.filter(({ root }) => root.find({ rule }));
  return [...new Set(matches.map(({ directory }) => directory))].sort();
}

test('only the cloud and quote adapters use a network API', () => {
  expect(listMatchingDirectories(NETWORK_API_RULE)).toEqual([
    'src/services/cloud',
    'src/services/quotes',
  ]);
});

test('only the billing and cloud adapters contain a web address', () => {
  expect(listMatchingDirectories(WEB_ADDRESS_RULE)).toEqual([
    'src/services/billing',
    'src/services/cloud',
  ]);
});

test('no native module opens a connection of its own', () => {
  const connectingFiles = listReleaseFiles('modules', /\.(swift|kt)$/).filter((filePath) =>
    /URLSession|NWConnection|java\.net|okhttp/.test(readFileSync(filePath, 'utf8')),
  );
  expect(connectingFiles).toEqual([]);
});
