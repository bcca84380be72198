import { isDateFormat, isPercentFormat } from 'numfmt';

import type { Cell, NumberFormat } from './sheet';

const DAYS_FROM_1900_TO_1904 = 1462;
/** A format that may hold a code's zeros: 0000, 0.00, 00-000 or "A"000. */
const CODE_FORMAT = /^(?:"[^"\p{Sc}]*"|\\\p{L})*0[0 .\\/-]*0$/u;
/** [$£-809], "GBP" or a bare sign. [$-409] names only a language. */
const MONEY_SIGN = /\[\$([^\]-]+)|" ?([A-Z]{3}) ?"|(?<!\[)([A-Z]{0,2}\p{Sc})/u;

/** What a format's code says of its numbers, if anything. */
export function formatOf(code = ''): NumberFormat | undefined {
  const [positive = ''] = code.split(';');
  const pattern = positive.replace(/_./g, '');
  const tokens = pattern.replace(/"[^"]*"|\\.|\[(?!h)[^\]]*\]/gi, '');
  if (/[dy]/i.test(tokens) && isDateFormat(pattern)) return { kind: 'date', pattern };
  if (/h/i.test(tokens) && isDateFormat(pattern)) return { kind: 'hours', pattern };
  if (tokens.includes('%') && isPercentFormat(pattern)) return { kind: 'percent', pattern };
  const sign = MONEY_SIGN.exec(pattern)?.slice(1).find(Boolean);
  const isCode = CODE_FORMAT.test(pattern) && !(sign && pattern.endsWith('0.00'));
  if (isCode) return { kind: 'code', pattern };
  return sign ? { kind: 'money', sign: sign.trim() } : undefined;
}

export function numberCell(
  value: number,
  format: NumberFormat | undefined,
  startsIn1904: boolean,
): Cell {
  if (!format) return value;
  const shift = format.kind === 'date' && startsIn1904 ? DAYS_FROM_1900_TO_1904 : 0;
  return { value: value + shift, format };
}
