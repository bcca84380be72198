import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { inflateSync } from 'node:zlib';
import { formatUtilisation } from '@quoin/contract/calcChecks';
import { describeValue, inputValues, isShown } from '@quoin/contract/calcInputs';
import { calculationSheet } from '@quoin/contract/calcTrace';
import { DISCLAIMER } from '@quoin/contract/calculations';
import { CALC_TYPES } from '@quoin/engine/library';
import { drawReport } from '@quoin/server/calculations/report/writeReport';
import { renderPdf } from '@quoin/server/pdf/renderPdf';
import sharp from 'sharp';
import { extractText } from 'unpdf';
import { LARGEST_BEAM, ONE_SPAN_BEAM } from '../engineering/sampleBeams';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
after(() => server.close());

const { editor, project } = await server.newProject();

async function create(values) {
  const body = { title: 'Beam B1', type: 'rc-beam', ...values };
  const { id } = await editor.post(`/projects/${project.id}/calculations`, body);
  return `/calculations/${id}/revisions`;
}

/** Fonts are described in compressed streams of objects. */
function fontsIn(pdf: Buffer) {
  const streams = [...pdf.toString('latin1').matchAll(/\/ObjStm.*?stream\n(.*?)\nendstream/gs)];
  const objects = streams.map(([, bytes]) => inflateSync(Buffer.from(bytes, 'latin1'))).join();
  return objects.match(/(?<=\/FontName \/\w+\+)\S+/g).sort();
}

async function report(revisions, number = 1) {
  const { body, headers } = await editor.send('GET', `${revisions}/${number}/report.pdf`);
  const { text: pages } = await extractText(new Uint8Array(body));
  return { headers, pages, fonts: fontsIn(body), text: pages.join('\n') };
}

/** Lines wrap, and bars, roots and raised or lowered type take the place of signs. */
function assertPrints(text, phrases) {
  const squeeze = (phrase) => phrase.normalize('NFKC').replace(/[\s_/·×()√^]/g, '');
  const printed = squeeze(text);
  assert.deepEqual(
    phrases.filter((phrase) => !printed.includes(squeeze(phrase))),
    [],
  );
}

for (const { type } of CALC_TYPES) {
  test(`the ${type} report holds its scope, inputs, working and checks`, async () => {
    const revisions = await create({ type, note: 'For checking' });
    const revision = await editor.get(`${revisions}/1`);
    const { scope, inputs, checks } = revision;
    const steps = calculationSheet(revision).flatMap((section) => section.steps);
    const { text, pages } = await report(revisions);

    assertPrints(pages[0], [
      project.code,
      project.name,
      'Beam B1',
      'Erik Lindqvist',
      'For checking',
      'Unchecked',
      ...revision.figures.flatMap(({ title, labels }) => [
        title,
        ...labels.map((label) => label.text),
      ]),
      ...checks.map(({ label, utilisation }) => `${label} ${formatUtilisation(utilisation)} PASS`),
    ]);
    assertPrints(text, [
      scope.standard,
      ...scope.assumptions,
      ...scope.notChecked,
      ...inputs
        .filter((input) => isShown(input, inputValues(inputs)))
        .map((input) => `${input.label} ${input.symbol ?? ''} ${describeValue(input)}`),
      ...[...steps, ...checks]
        .filter(({ isProperty }) => !isProperty)
        .flatMap((line) => [line.label + line.source, line.formula, line.substitution]),
      ...steps.map(({ display, unit }) => display.replace('-', '−') + unit),
      ...checks.map(({ utilisation }) => `${formatUtilisation(utilisation)} PASS`),
    ]);
    for (const [index, page] of pages.entries()) {
      assertPrints(page, [DISCLAIMER, `Page ${index + 1} of ${pages.length}`]);
    }
    assert.doesNotMatch(text, /Superseded|U\+|FAIL/);
  });
}

test('page 1 holds the figures and checks even of a crowded beam', async () => {
  for (const inputs of [ONE_SPAN_BEAM, LARGEST_BEAM]) {
    const revisions = await create({ type: 'timber-beam', inputs });
    const { figures, checks } = await editor.get(`${revisions}/1`);
    const { pages } = await report(revisions);
    assertPrints(pages[0], [
      ...figures.map(({ title }) => title),
      ...checks.map(({ label }) => label),
    ]);
  }
});

test('reports can share a document, each with its firm, checker and photos', async () => {
  const revision = await editor.get(`${await create({ type: 'rebar-lap' })}/1`);
  const at = '2026-03-02T09:30:00Z';
  const jpeg = await sharp({ create: { width: 8, height: 6, channels: 3, background: 'grey' } })
    .jpeg()
    .toBuffer();
  const firm = { name: 'Harrow & Finch', address: '14 Wharf Road', contact: '', logo: null };
  const unchecked = { firm, project, title: 'Lap L1', currentRevision: 1, revision };
  const photos = [{ jpeg, width: 8, height: 6, marks: [], caption: 'Starter bars', takenAt: at }];
  const bytes = await renderPdf({ title: 'Both', project, header: '', footer: '' }, (pages) => {
    const checked = { ...revision, checkedByName: 'Amara Okafor', checkedAt: at };
    drawReport(pages, { ...unchecked, revision: checked, photos });
    pages.turn();
    // As release 1.1.0 saved it, with no figures.
    drawReport(pages, { ...unchecked, revision: { ...revision, figures: [] } });
  });
  const { text: pages } = await extractText(new Uint8Array(bytes));
  assertPrints(pages[0], [
    'Harrow & Finch',
    '14 Wharf Road',
    'Checked by Amara Okafor 2 March 2026',
  ]);
  assert.match(pages.join(), /^(?:(?!Unchecked).)*Starter bars.*Unchecked/s);
});

test('an older revision says on every page which one supersedes it', async () => {
  const revisions = await create({});
  await editor.post(revisions, { inputs: { span: 6.5 }, note: 'Longer', baseVersion: 1 });
  await editor.post(revisions, { inputs: { span: 9 }, note: 'Longer still', baseVersion: 2 });

  for (const page of (await report(revisions, 1)).pages)
    assert.match(page, /Superseded by revision 3/);
  const { text } = await report(revisions, 3);
  assertPrints(text, ['9 m was 6.5 m', 'FAIL']);
  assert.doesNotMatch(text, /Superseded/);
});

test('Greek, Cyrillic, accents and signs print as they were typed', async () => {
  const title = 'Балка Б-1, Δοκός, poutre côté façade';
  const note = 'Zażółć: Ø20 -> Ø25, 300x600 ≥ 2 × 250 <= limit';
  assertPrints((await report(await create({ title, note }))).text, [title, note]);
});

test('other scripts print as they were typed, and only their reports embed fonts for them', async () => {
  const words = ['鉄筋コンクリート㎡', '钢筋', '철근', 'خرسانة', 'בטון', 'नींव', 'คาน'];
  const typed = words.join(' ');
  const { text, fonts } = await report(await create({ title: typed, note: words.join('\n') }));
  assertPrints(text, words);
  assert.doesNotMatch(text, /U\+|Unicode/);
  assert.equal(fonts.filter((name) => name.includes('arabic')).length, 2, 'regular and bold');
  assert.deepEqual((await report(await create({}))).fonts, [
    'Inter-Regular',
    'Inter-SemiBold',
    'JetBrainsMono-Regular',
  ]);
});

test('a character that the fonts lack is given by its number, with a note that says so', async () => {
  const { pages } = await report(await create({ title: '🏗 B1' }));
  assertPrints(pages[0], ['[U+1F3D7] B1', 'given by its Unicode number']);
});

test('a title stays text in the file’s name', async () => {
  const { headers } = await report(await create({ title: '../B1 "north"\r\nX-Extra: 1' }));
  assert.equal(headers.get('Content-Type'), 'application/pdf');
  assert.equal(
    headers.get('Content-Disposition'),
    `attachment; filename="${project.code} rev 1 .. B1 north X-Extra 1.pdf"`,
  );
});
