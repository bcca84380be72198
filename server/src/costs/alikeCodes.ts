import { plainUnit, toKey, toWords } from './search/words';

/**
 * What is left of a code once a spreadsheet or a typist has had it: `0010` is `10`, `2.10` is
 * `2.1`, and `LAB-030` is `lab 30`. `1.01` is not `1.1`, nor `1-23` `12-3`.
 */
export function looseCode(code: string) {
  const key = toKey(code);
  return (/^\d+\.\d+$/.test(key) ? key.replace(/\.?0+$/, '') : key)
    .replace(/(?<!\d|\d\.)0+(?=\d)/g, '')
    .replace(/[\s._/\p{Pd}]+/gu, '-')
    .replace(/(?<!\d)-|-(?!\d)/g, '');
}

interface Wording {
  description: string;
  unit: string;
}

/** Whether two items with alike codes are plainly one: the same words, in the same unit. */
export function isSameWording(inBook: Wording, inFile: Wording) {
  const words = ({ description }: Wording) => toWords(description).sort().join(' ');
  const unit = (item: Wording) => toKey(plainUnit(item.unit));
  return words(inBook) === words(inFile) && (!inFile.unit || unit(inBook) === unit(inFile));
}
