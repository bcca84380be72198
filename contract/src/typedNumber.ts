import type { NumberLocale } from './numberLocale';

export type TypedNumber =
  { value: string; error?: undefined } | { value?: undefined; error: string };

const NUMBER = /^([+-]?)(\d*)(?:([.,])(\d*))?$/;
const GROUPED = /^[+-]?\d+([.,'’\s]\d+)+$/;

/** Arabic and Persian number pads type their own digits, whose codes end in their value. */
function inAscii(text: string) {
  return text
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/−/g, '-');
}

function decimal(sign: string, whole: string, fraction: string) {
  const digits = [whole.replace(/^0+/, '') || '0', fraction.replace(/0+$/, '')]
    .filter(Boolean)
    .join('.');
  return sign === '-' && digits !== '0' ? `-${digits}` : digits;
}

/** Reads what a person typed as an exact decimal string, or says what to type instead. */
export function readTypedNumber(typed: string, { decimalMark }: NumberLocale): TypedNumber {
  const text = inAscii(typed.trim());
  if (text === '') return { error: 'Enter a number.' };

  const [, sign = '', whole = '', mark, fraction = ''] = NUMBER.exec(text) ?? [];
  if (whole + fraction === '') {
    return GROUPED.test(text)
      ? { error: `Leave out the digit grouping, as in 1250${decimalMark}5.` }
      : { error: `Enter a number such as 12${decimalMark}5.` };
  }

  const value = decimal(sign, whole, fraction);
  const couldBeThousands =
    mark !== inAscii(decimalMark) && fraction.length === 3 && /[1-9]/.test(whole);
  if (!couldBeThousands) return { value };
  const thousands = decimal(sign, whole + fraction, '');
  return { error: `This reads two ways. Type ${thousands} or ${value.replace('.', decimalMark)}.` };
}
