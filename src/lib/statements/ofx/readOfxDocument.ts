import { ROWS_PER_CHUNK, type ProgressReporter } from '../progress';
import { assertRowCount, StatementError } from '../statementError';
import { collapseWhitespace } from '../statementWording';

/** An aggregate, flattened to the first value of each element at any depth inside it. */
export interface OfxRecord {
  tag: string;
  fields: Record<string, string | undefined>;
}

export interface OfxStatement extends OfxRecord {
  records: Record<Exclude<RecordKind, 'security'>, OfxRecord[]>;
}

interface OfxDocument {
  statements: OfxStatement[];
  securities: OfxRecord[];
}

type RecordKind = 'transaction' | 'pending' | 'position' | 'ledgerBalance' | 'security';

const STATEMENT_TAGS = new Set(['STMTRS', 'CCSTMTRS', 'INVSTMTRS', 'LOANSTMTRS']);
/** The end tag of any of these shows that a download includes its last transaction. */
const COMPLETION_TAGS = new Set([...STATEMENT_TAGS, 'BANKTRANLIST', 'INVTRANLIST', 'OFX']);
const RECORD_TAGS: [RecordKind, string][] = [
  ['transaction', 'STMTTRN CCSTMTTRN LOANSTMTTRN INCOME REINVEST RETOFCAP INVEXPENSE'],
  ['transaction', 'BUYDEBT BUYMF BUYOPT BUYOTHER BUYSTOCK MARGININTEREST'],
  ['transaction', 'SELLDEBT SELLMF SELLOPT SELLOTHER SELLSTOCK JRNLFUND'],
  ['pending', 'STMTTRNP'],
  ['position', 'POSDEBT POSMF POSOPT POSOTHER POSSTOCK'],
  ['security', 'DEBTINFO MFINFO OPTINFO OTHERINFO STOCKINFO'],
  ['ledgerBalance', 'LEDGERBAL'],
];
const RECORD_KIND_BY_TAG = new Map(
  RECORD_TAGS.flatMap(([kind, tags]) => tags.split(' ').map((tag) => [tag, kind] as const)),
);

const CHARACTER_BY_ENTITY: Record<string, string> = {
  amp: '&',
  lt: '<',
  gt: '>',
  quot: '"',
  apos: "'",
  nbsp: ' ',
};

function decodeEntities(text: string): string {
  return text.replace(
    /&(amp|lt|gt|quot|apos|nbsp|#\d{1,6}|#x[\da-f]{1,5});/gi,
    (_, name: string) =>
      name.startsWith('#')
        ? String.fromCodePoint(Number(`0${name.slice(1)}`))
        : CHARACTER_BY_ENTITY[name.toLowerCase()],
  );
}

/** Replaces each section from `opener` to `closer` with `replaceContent` of its content. */
function replaceSections(
  text: string,
  [opener, closer]: [string, string],
  replaceContent: (content: string) => string,
): string {
  const parts = text.split(opener).map((part, index) => {
    const endIndex = index === 0 ? -1 : part.indexOf(closer);
    if (endIndex < 0) return part;
    return replaceContent(part.slice(0, endIndex)) + part.slice(endIndex + closer.length);
  });
  return parts.join('');
}

/** Escapes CDATA sections and removes comments, so that only tags and text remain. */
function simplifyMarkup(text: string): string {
  const escapedText = replaceSections(text, ['<![CDATA[', ']]>'], (content) =>
    content.replaceAll('&', '&amp;').replaceAll('<', '&lt;'),
  );
  return replaceSections(escapedText, ['<!--', '-->'], () => '');
}

function addStatement(statements: OfxStatement[], tag: string): OfxStatement {
  const records = { transaction: [], pending: [], position: [], ledgerBalance: [] };
  const statement = { tag, fields: {}, records };
  statements.push(statement);
  return statement;
}

/** Reads SGML or XML OFX. End tags are optional, and a truncated download is `unreadable`. */
export async function readOfxDocument(
  text: string,
  reportProgress: ProgressReporter,
): Promise<OfxDocument> {
  const markup = simplifyMarkup(text);
  const tagPattern = /<(\/?)(?:\w{1,20}:)?([A-Za-z][\w.]{0,40})(?:\s[^<>]{0,500}|\/)?>/g;
  const statements: OfxStatement[] = [];
  const securities: OfxRecord[] = [];
  let statement: OfxStatement | null = null;
  let record: OfxRecord | null = null;
  let isComplete = true;
  let transactionCount = 0;

  let nextMatch = tagPattern.exec(markup);
  while (nextMatch) {
    const isEndTag = nextMatch[1] === '/';
    const tag = nextMatch[2].toUpperCase();
    const valueIndex = tagPattern.lastIndex;
    const kind = RECORD_KIND_BY_TAG.get(tag);
    nextMatch = tagPattern.exec(markup);

    if (isEndTag) {
      if (COMPLETION_TAGS.has(tag)) isComplete = true;
      if (COMPLETION_TAGS.has(tag) || tag === record?.tag) record = null;
    } else if (STATEMENT_TAGS.has(tag)) {
      statement = addStatement(statements, tag);
      assertRowCount(statements.length);
      record = null;
      isComplete = false;
    } else if (kind === 'security') {
      record = { tag, fields: {} };
      securities.push(record);
    } else if (kind) {
      record = { tag, fields: {} };
      statement ??= addStatement(statements, 'STMTRS');
      statement.records[kind].push(record);
      if (kind !== 'transaction') continue;
      assertRowCount(++transactionCount);
      if (transactionCount % ROWS_PER_CHUNK === 0) await reportProgress(valueIndex / markup.length);
    } else {
      const fields = (record ?? statement)?.fields;
      const value = markup.slice(valueIndex, nextMatch?.index);
      if (fields) fields[tag] ||= collapseWhitespace(decodeEntities(value));
    }
  }
  if (statements.length === 0 || !isComplete) throw new StatementError('unreadable');
  return { statements, securities };
}
