import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { analyse } from 'chardet';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseText } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { CsvImportError } from './csv-errors.js';

const MAX_FILE_BYTES = 200_000_000;
const MAX_ROW_BYTES = 1_000_000;
const SAMPLE_BYTES = 128 * 1024;
const MAX_HEADER_ROW_NUMBER = 50;
const DELIMITERS = [',', ';', '\t', '|'];

const PARSER_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  trim: true,
  max_record_size: MAX_ROW_BYTES,
};

export interface CsvRow {
  rowNumber: number;
  cells: string[];
}

export interface ReadProgress {
  rowCount: number;
  fileFraction: number;
}

interface CsvFile {
  path: string;
  sizeBytes: number;
  encoding: string;
  delimiter: string;
  header: CsvRow;
}

/** chardet's ranking of single-byte encodings is unreliable on lists of names, so only Unicode is detected. */
function detectEncoding(sample: Buffer): string {
  const match = analyse(sample).find(
    ({ name, confidence }) => name === 'UTF-8' || (name.startsWith('UTF-16') && confidence === 100),
  );
  return match?.name ?? 'windows-1252';
}

/** Finds the row and delimiter that `scoreHeader` rates highest. csv-parse's `delimiter_auto` throws on non-ASCII text. */
function findHeader(
  sample: string,
  scoreHeader: (cells: string[]) => number,
): Pick<CsvFile, 'delimiter' | 'header'> | undefined {
  const lines = sample.split(/\r\n?|\n/, MAX_HEADER_ROW_NUMBER);
  const candidates = DELIMITERS.flatMap((delimiter) =>
    lines.map((line, index) => {
      const [cells = []] = parseText(line, { ...PARSER_OPTIONS, delimiter, skip_records_with_error: true });
      return { delimiter, header: { rowNumber: index + 1, cells }, score: scoreHeader(cells) };
    }),
  );
  return candidates.filter(({ score }) => score > 0).sort((left, right) => right.score - left.score)[0];
}

/** Reads the start of the file to learn its layout. Returns undefined if `scoreHeader` gives every row 0. */
export async function inspectCsvFile(
  path: string,
  scoreHeader: (cells: string[]) => number,
  statedEncoding?: string,
): Promise<CsvFile | undefined> {
  const stats = await stat(path).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT' ? new CsvImportError(`${path} does not exist.`) : error;
  });
  if (!stats.isFile()) throw new CsvImportError(`${path} is not a regular file.`);
  if (stats.size === 0) throw new CsvImportError(`${path} is empty.`);
  if (stats.size > MAX_FILE_BYTES) {
    throw new CsvImportError(
      `${path} has ${stats.size} bytes; the limit is ${MAX_FILE_BYTES / 1e6} MB. Split the file.`,
    );
  }

  const sample = await buffer(createReadStream(path, { end: SAMPLE_BYTES - 1 }));
  const encoding = statedEncoding ?? detectEncoding(sample);
  const layout = findHeader(iconv.decode(sample, encoding), scoreHeader);
  return (
    layout && { path, sizeBytes: stats.size, encoding, delimiter: layout.delimiter, header: layout.header }
  );
}

function describeSyntaxError(error: CsvError): string {
  if (error.code === 'CSV_MAX_RECORD_SIZE') {
    return `The row is longer than ${MAX_ROW_BYTES / 1e6} MB; a quotation mark may not be closed`;
  }
  return error.code.includes('QUOTE')
    ? 'A quotation mark is not closed, or text follows the closing one'
    : error.message;
}

/** Streams the rows after the header, without the empty ones. */
export async function* readCsvRows(file: CsvFile, progress: ReadProgress): AsyncGenerator<CsvRow> {
  const source = createReadStream(file.path);
  const parser = parse({ ...PARSER_OPTIONS, delimiter: file.delimiter, from_line: file.header.rowNumber });
  // An error in any stage destroys the parser, and the loop below throws it.
  pipeline(source, iconv.decodeStream(file.encoding), parser, () => {});

  let rowNumber = file.header.rowNumber - 1;
  try {
    for await (const cells of parser as AsyncIterable<string[]>) {
      rowNumber += 1;
      progress.rowCount = parser.info.records - 1;
      progress.fileFraction = source.bytesRead / file.sizeBytes;
      if (rowNumber > file.header.rowNumber && cells.some((cell) => cell.trim())) yield { rowNumber, cells };
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new CsvImportError('The file is not valid CSV.', [
      { row: file.header.rowNumber + parser.info.records, message: describeSyntaxError(error) },
    ]);
  }
}
