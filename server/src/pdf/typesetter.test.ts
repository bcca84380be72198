import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import PDFDocument from 'pdfkit';
import { hanFamilyOf } from './scriptFonts';
import { Typesetter } from './typesetter';

const doc = new PDFDocument();
const set = (text, width = Infinity, currency = 'GBP') =>
  new Typesetter(doc, hanFamilyOf(currency)).lines(text, width);
const textsOf = ({ pieces }) => pieces.map(({ run }) => run.text.trim()).filter(Boolean);
const fromLeft = (text) => textsOf(set(text)[0]);

const [WALL, BEAM, HEBREW] = ['جدار', 'جسر', 'קורה'];

test('right-to-left words are placed from the right, but their figures from the left', () => {
  assert.deepEqual(fromLeft(`${WALL} (B1) 250 ${BEAM}`), [BEAM, '250', '(', 'B1', ')', WALL]);
  assert.deepEqual(fromLeft(`${WALL} \u0661\u0664`), ['\u0661', '\u0664', WALL]);
  assert.deepEqual(fromLeft(`At ${HEBREW} ${WALL} 4`), ['At', '4', WALL, HEBREW]);
  assert.deepEqual(fromLeft(['1 · ', `${BEAM} B1`, ' (8%)']), ['1 ·', 'B1', BEAM, '(8%)']);
});

test('right-to-left text wraps in the order in which it is read', () => {
  const lines = set(`${WALL} ${BEAM}`, 25);
  assert.deepEqual(lines.map(textsOf), [[WALL], [BEAM]]);
  assert.deepEqual(
    lines.map(({ align }) => align),
    ['right', 'right'],
  );
});

test('Arabic letters join, unless a non-joiner parts them', () => {
  function shapes(typed) {
    const { text, font } = set(typed)[0].pieces[0].run;
    return new Set(
      font
        .layout(text)
        .glyphs.filter(({ codePoints }) => codePoints[0] === 0x628)
        .map(({ id }) => id),
    ).size;
  }
  assert.equal(shapes('\u0628'.repeat(3)), 3);
  assert.equal(shapes('\u0628\u200c'.repeat(3)), 1);
});

test('text without spaces wraps between words, and no line starts with a full stop', () => {
  const wrapped = (text, width) => set(text, width).map((line) => textsOf(line).join(''));
  assert.deepEqual(wrapped('型枠工。鉄', 28), ['型枠', '工。鉄']);
  assert.deepEqual(wrapped('คานคอนกรีต', 42), ['คาน', 'คอนกรีต']);
});

test('Han characters take the forms of their language, or else of the project’s currency', () => {
  const family = (text, currency) => set(text, Infinity, currency)[0].pieces[0].run.font.familyName;
  assert.match(family('骨', 'JPY'), /JP/);
  assert.match(family('骨', 'CNY'), /SC/);
  assert.match(family('骨', 'TWD'), /TC/);
  assert.match(family('骨の', 'CNY'), /JP/);
  assert.match(family('骨钢', 'GBP'), /SC/);
});

test('any mix of scripts is set without losing a letter', () => {
  const blocks = [0x20, 0x300, 0x590, 0x600, 0x680, 0x900, 0xb80, 0xe00, 0x2000, 0x3040, 0xfe80];
  const sign = fc
    .tuple(fc.constantFrom(...blocks), fc.array(fc.nat(0x5e), { maxLength: 6 }))
    .map(([start, offsets]) => String.fromCodePoint(...offsets.map((offset) => start + offset)));
  const lettersIn = (text) => text.match(/[\p{L}\p{N}]/gu)?.sort();
  fc.assert(
    fc.property(fc.string({ unit: sign }), fc.integer({ min: 5, max: 200 }), (text, width) => {
      const printed = set(text, width)
        .flatMap(textsOf)
        .join('')
        .replace(/\[U\+(\w+)\]/g, (_, code) => String.fromCodePoint(parseInt(code, 16)));
      assert.deepEqual(lettersIn(printed), lettersIn(text.normalize()));
    }),
    { seed: 4, numRuns: 200 },
  );
});
