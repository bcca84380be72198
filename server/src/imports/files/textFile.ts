import { ENCODING_NAMES } from '@quoin/contract/imports';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';

import { NOT_A_SPREADSHEET, quoted, unreadable } from '../refusals';

const WESTERN = 'Windows-1252';
const CHUNK_BYTES = 64 * 1024;

/** In bytes read one to a character: a word that is not plain ASCII. */
const ACCENTED_WORD = /[a-z]{0,20}[\x80-\xff][a-z\x80-\xff]{0,30}/gi;
/** m³, £, €, °, dashes, quotation marks and the like, standing alone as no letter would. */
const WESTERN_SIGN = /^([a-z]?m|ft|yd)[²³]$|^[\x80\x91-\x97\xa0£°±¼½¾×Øø]+$/i;
const SIGN_IN_WORD = /\p{L}[³¹£¥¿¡¯¾¼]\p{L}|[³¹£¥¯¾]\p{Ll}{2}|\p{Ll}{3}[³¹¿]|Ã[\xa0-\xbf]|Â[£²³]/u;
const OTHER_SCRIPT = /[^\P{L}\p{Script=Latin}]{3}/u;

/** The question to ask, unless no word of the file reads differently in any likely code page. */
function askEncoding(bytes: Buffer, named: string) {
  const encodings = [...new Set([WESTERN, named, ...Object.keys(ENCODING_NAMES)])];
  const words = [...new Set(bytes.toString('latin1').match(ACCENTED_WORD))]
    .filter((word) => !WESTERN_SIGN.test(word))
    .map((word) => encodings.map((each) => iconv.decode(Buffer.from(word, 'latin1'), each)));
  const readings = words.find(([western = '', other]) =>
    named === WESTERN ? SIGN_IN_WORD.test(western) : western !== other,
  );
  if (!readings) return undefined;

  const choices = encodings.flatMap((value, at) => {
    const word = readings[at] ?? '';
    const isNew = readings.indexOf(word) === at && !word.includes('\ufffd');
    return isNew ? { value, word, label: `${word} (${ENCODING_NAMES[value] ?? value})` } : [];
  });
  const ways = choices.slice(0, 2).map(({ word }) => quoted(word));
  const values = choices.map(({ value }) => quoted(value));
  return unreadable(
    `The file does not say how its letters are saved, so one word could be ${ways.join(' or ')}. Choose the encoding from ${values.join(', ')}.`,
    {},
    {
      option: 'encoding',
      prompt: 'Which is spelt right?',
      choices: choices.map(({ value, label }) => ({ value, label })),
    },
  );
}

/** The detector's word, or a question where it names a code page that is too like Western. */
export function encodingOf(bytes: Buffer, given: string | undefined): string {
  if (given && !iconv.encodingExists(given)) {
    throw unreadable(`${quoted(given)} is not an encoding. Give one such as "Windows-1250".`);
  }
  if (given) return given;
  // A file's first accent may be in its last row.
  const whole = { maxBytes: Number.MAX_SAFE_INTEGER, encodingEra: chardet.EncodingEra.MODERN_WEB };
  // The decoder takes off a byte order mark by itself.
  const encoding = chardet.detect(bytes, whole).encoding?.replace(/-sig$/i, '');
  if (!encoding || !iconv.encodingExists(encoding)) throw unreadable(NOT_A_SPREADSHEET);
  if (isUnicode(encoding)) return encoding;
  // KOI8 is Windows' Cyrillic with the cases swapped, so it is named for a file in capitals.
  if (!/^koi8/i.test(encoding) && OTHER_SCRIPT.test(iconv.decode(bytes, encoding))) return encoding;
  const question = askEncoding(bytes, encoding);
  if (question) throw question;
  return WESTERN;
}

export const isUnicode = (encoding: string) => /^(ascii|utf)/i.test(encoding);

export function* textChunks(bytes: Buffer, encoding: string): Generator<string> {
  const decoder = iconv.getDecoder(encoding);
  let afterReturn = false;
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    const text = decoder.write(bytes.subarray(start, start + CHUNK_BYTES));
    // Lines of one file can end in different ways, and the parser takes only one.
    yield (afterReturn ? text.replace(/^\n/, '') : text).replace(/\r\r\n|\r\n?/g, '\n');
    afterReturn = text.endsWith('\r');
  }
  yield `${decoder.end() ?? ''}\n`;
}
