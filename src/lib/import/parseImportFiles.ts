import { parseStatementFile, type ParseStatementOptions } from '../statements/parseStatementFile';
import { assertNotCancelled, type ProgressOptions } from '../statements/progress';
import { listStatements, type ImportFile } from './importFile';

/** The first account selects the sign convention and the remembered mapping, except for OFX. */
function getParserOptions({ destinations, overrides, result }: ImportFile): ParseStatementOptions {
  const isOfx = result.status === 'parsed' && result.format === 'ofx';
  const destination = isOfx ? null : destinations.find(Boolean);
  return {
    accountType: destination?.account.type ?? 'checking',
    csvMapping: destination?.csvMapping,
    ...overrides,
  };
}

function getOptionsKey(file: ImportFile): string {
  return JSON.stringify(getParserOptions(file));
}

/** Gives `file` one destination per statement, whose count a new mapping can change. */
function resizeDestinations(file: ImportFile): ImportFile {
  const statements = listStatements(file);
  const destinations =
    statements.length > 1
      ? statements.map((_, index) => file.destinations[index] ?? null)
      : [file.destinations.find(Boolean) ?? null];
  return { ...file, destinations };
}

/** Parses each file that is new, or whose account or overrides changed. Rejects when cancelled. */
export async function parseImportFiles(
  files: readonly ImportFile[],
  { signal, onProgress }: ProgressOptions = {},
): Promise<ImportFile[]> {
  const parsedFiles: ImportFile[] = [];
  for (const file of files) {
    const parsedOptionsKey = getOptionsKey(file);
    if (!file.bytes || parsedOptionsKey === file.parsedOptionsKey) {
      parsedFiles.push(file);
      continue;
    }
    const result = await parseStatementFile(file.bytes, {
      ...getParserOptions(file),
      signal,
      onProgress: (fraction) => onProgress?.((parsedFiles.length + fraction) / files.length),
    });
    assertNotCancelled(signal);
    parsedFiles.push(resizeDestinations({ ...file, result, parsedOptionsKey }));
  }
  return parsedFiles;
}
