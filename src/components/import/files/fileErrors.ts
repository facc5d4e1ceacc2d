import { formatNumber } from '@/lib/money/formatNumber';
import { STATEMENT_LIMITS, type StatementErrorCode } from '@/lib/statements/statementError';

const { byteCount, rowCount, pageCount } = STATEMENT_LIMITS;
const SHORTER_RANGE_ADVICE = 'Download a shorter date range. You can choose several files at once.';

export const FILE_ERRORS: Record<StatementErrorCode, { title: string; message: string }> = {
  unreadable: {
    title: 'We couldn’t read this file',
    message:
      'It doesn’t look like a statement, or its download didn’t finish. Download it again from your bank as OFX, QFX, QBO, CSV or PDF.',
  },
  noTextLayer: {
    title: 'This PDF has no text to read',
    message:
      'It’s a scan or a photo. Download the original PDF from your bank, or a CSV or OFX file instead.',
  },
  passwordRequired: {
    title: 'This PDF needs a password',
    message: 'Enter the one your bank set for its statements. It isn’t saved.',
  },
  wrongPassword: {
    title: 'That password didn’t open this PDF',
    message: 'Check it and try again. It may differ from your online banking password.',
  },
  fileTooLarge: {
    title: `This file is over ${byteCount / 1024 ** 2} MB`,
    message: SHORTER_RANGE_ADVICE,
  },
  tooManyRows: {
    title: `This file has over ${formatNumber(rowCount)} rows`,
    message: SHORTER_RANGE_ADVICE,
  },
  tooManyPages: { title: `This PDF has over ${pageCount} pages`, message: SHORTER_RANGE_ADVICE },
  amountTooLarge: {
    title: 'This file has an amount of 1 trillion or more',
    message: 'It may be damaged. Download it again, or try another format.',
  },
  cancelled: { title: 'Reading was canceled', message: 'Choose the file again to import it.' },
};
