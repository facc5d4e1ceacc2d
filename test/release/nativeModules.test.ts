// CI has no platform SDK. These checks cover syntax, names and autolinking, and no types.
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { Lang, parse, registerDynamicLanguage } from '@ast-grep/napi';
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

registerDynamicLanguage({ kotlin, swift });

const FUNCTION_PATTERN = /AsyncFunction\("(\w+)"\)[^{]*\{(.*?)(?:->| in$)/gm;

function readSources(directory, fileNamePattern) {
  return readdirSync(directory, { recursive: true })
    .filter((relativePath) => fileNamePattern.test(relativePath))
    .map((relativePath) => path.join(directory, relativePath))
    .filter((filePath) => !filePath.includes(path.join('android', 'build', path.sep)))
    .map((filePath) => ({ filePath, text: readFileSync(filePath, 'utf8') }));
}

/** The parser marks invalid text as an ERROR node, and a missing token as an empty one. */
function listErrorLines(node) {
  const isMissingToken = node.isLeaf() && !node.isNamed() && node.text() === '';
  if (node.kind() === 'ERROR' || isMissingToken) return [node.range().start.line + 1];
  return node.children().flatMap(listErrorLines);
}

/** Returns the parameter count of each function, and the event names. */
function describeNativeModule(text) {
  const functions = [...text.matchAll(FUNCTION_PATTERN)].map(([, name, parameters]) => [
    name,
    parameters.match(/\b[a-z]\w*:/g)?.length ?? 0,
  ]);
  const eventNames = text.match(/Events\((.*)\)/)?.[1].match(/\w+/g) ?? [];
  return { functions: Object.fromEntries(functions), eventNames };
}

function describeInterface(interfaceName) {
  const { text } = readSources('src/services', /Module\.ts$/).find((source) =>
    source.text.includes(`interface ${interfaceName} {`),
  );
  const declaration = parse(Lang.TypeScript, text)
    .root()
    .find({
      rule: { kind: 'interface_declaration', has: { field: 'name', regex: `^${interfaceName}$` } },
    });
  const functions = declaration
    .field('body')
    .children()
    .filter((member) => member.kind() === 'method_signature')
    .map((method) => [
      method.field('name').text(),
      method
        .field('parameters')
        .children()
        .filter((node) => node.isNamed()).length,
    ])
    .filter(([name]) => name !== 'addListener');
  const eventNames = [...declaration.text().matchAll(/eventName: '(\w+)'/g)].map(
    ([, name]) => name,
  );
  return { functions: Object.fromEntries(functions), eventNames };
}

describe.each([
  { platform: 'apple', language: 'swift', fileNamePattern: /\.swift$/ },
  { platform: 'android', language: 'kotlin', fileNamePattern: /\.kt$/ },
])('$language', ({ platform, language, fileNamePattern }) => {
  const sources = readSources('modules', fileNamePattern);
  const definitions = sources.filter(({ text }) => text.includes('ModuleDefinition {'));

  test('has one definition for each module', () => {
    expect(definitions.map(({ filePath }) => filePath.split(path.sep)[1]).sort()).toEqual([
      'personal-cloud',
      'store-billing',
    ]);
  });

  test.each(sources)('$filePath has valid syntax', ({ text }) => {
    expect(listErrorLines(parse(language, text).root())).toEqual([]);
  });

  test('the syntax check detects a missing brace', () => {
    const damagedText = definitions[0].text.replace('}', '');

    expect(listErrorLines(parse(language, damagedText).root())).not.toEqual([]);
  });

  test.each(definitions)('$filePath matches its TypeScript interface', ({ text }) => {
    const [, moduleName] = text.match(/\bName\("(\w+)"\)/);

    expect(describeNativeModule(text)).toEqual(describeInterface(`${moduleName}Module`));
  });

  test('autolinking finds the class of each definition', () => {
    const output = execSync(
      `npx --no expo-modules-autolinking resolve --platform ${platform} --json`,
      { encoding: 'utf8' },
    );
    const classNames = definitions.map(({ text }) =>
      [text.match(/^package (.+)$/m)?.[1], text.match(/class (\w+) ?: Module/)[1]]
        .filter(Boolean)
        .join('.'),
    );

    expect(classNames.filter((className) => !output.includes(`"${className}"`))).toEqual([]);
  });
});
