import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';

import { formatCsv } from '@/lib/csv/formatCsv';
import { addDaysToDate, countDaysBetween, listMonths } from '@/lib/dates/calendarDate';
import { formatDate } from '@/lib/dates/formatDate';
import { isImageName } from '@/lib/images/imageName';
import { parsePayee } from '@/lib/merchants/parsePayee';
import { convertToCents } from '@/lib/money/cents';
import { formatCents, formatCompactCents } from '@/lib/money/formatMoney';
import { formatPercent } from '@/lib/money/formatNumber';
import { multiplyDecimals } from '@/lib/money/multiplyDecimals';
import { parseTypedDecimal } from '@/lib/money/typedNumber';
import { createRangeSchema } from '@/lib/records/fieldSchemas';
import { matchesSearch } from '@/lib/search/matchesSearch';
import { parseCsv } from '@/lib/statements/csv/parseCsv';
import { parseOfx } from '@/lib/statements/ofx/parseOfx';
import { createProgressReporter } from '@/lib/statements/progress';
import { formatRecoveryCode, parseRecoveryCode } from '@/lib/sync/recoveryCode';
import { parseSearchTerms } from '@/lib/transactions/searchTerms';

const PAYEES = ['SQ *BLUE BOTTLE 0042 OAKLAND CA', 'AMZN Mktp US*2K4', 'CAFÉ ZOË', '東京電力'];
const AMOUNTS_CENTS = [0, 5, -123_456, 99_950, 99_999_999_999_999];

const AMERICAN_CSV = `Date,Description,Amount,Balance
03/14/2027,"CAFÉ ZOË, INC",(4.50),"$1,995.50"
03/15/2027,PAYROLL,"2,000.00","$3,995.50"`;
const EUROPEAN_CSV = 'Date;Description;Amount\n14.03.2027;BÄCKEREI MÜLLER;-1.234,56';
const OFX = `OFXHEADER:100
<OFX><BANKMSGSRSV1><STMTTRNRS><STMTRS><CURDEF>USD<BANKTRANLIST>
<STMTTRN><TRNTYPE>DEBIT<DTPOSTED>20270314120000[-5:EST]<TRNAMT>-4.50<FITID>1<NAME>A&amp;W</STMTTRN>
</BANKTRANLIST><LEDGERBAL><BALAMT>95.50<DTASOF>20270315</LEDGERBAL>
</STMTRS></STMTTRNRS></BANKMSGSRSV1></OFX>`;

const CSV_OPTIONS = { accountType: 'checking', encoding: 'utf-8' } as const;

/** Calls that parse and format text, by directory of src/lib. */
export const TEXT_CALLS: Record<string, () => unknown> = {
  csv: () => formatCsv(['Payee', 'Amount'], [['=A1, "Zoë"', -4.5]]),
  dates: () => [
    formatDate('2028-02-29'),
    addDaysToDate('2027-03-13', 2),
    countDaysBetween('2026-11-01', '2027-03-15'),
    listMonths('2026-11', '2027-02'),
  ],
  images: () => ['a'.repeat(64), 'photo.jpg'].map(isImageName),
  merchants: () => PAYEES.map(parsePayee),
  money: () => [
    AMOUNTS_CENTS.map((cents) => [formatCents(cents), formatCompactCents(cents)]),
    ['$1,234.50', '1.234,50', '−7'].map((text) => parseTypedDecimal(text, '.')),
    convertToCents('1.005'),
    formatPercent(0.8549, 1),
    multiplyDecimals(['13.377', '94250.125']),
  ],
  records: () => createRangeSchema(1, 12, 'Enter a month.').safeParse(13).error?.issues,
  search: () => PAYEES.map((payee) => matchesSearch(parseSearchTerms('cafe 4.50'), [payee], -450)),
  statements: () =>
    Promise.all([
      legacyHookDecode(utf8fromString('Zoë €'), 'utf-8'),
      legacyHookDecode(Uint8Array.of(0xc4, 0x80), 'windows-1252'),
      parseCsv(AMERICAN_CSV, CSV_OPTIONS, createProgressReporter({})),
      parseCsv(EUROPEAN_CSV, CSV_OPTIONS, createProgressReporter({})),
      parseOfx(OFX, createProgressReporter({})),
    ]),
  sync: () => {
    const code = formatRecoveryCode(new Uint8Array(32).map((_, index) => index * 7));
    return [code, parseRecoveryCode(code)];
  },
};
