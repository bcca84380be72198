import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { proposedValues } from '@quoin/contract/assistant';
import { formatUtilisation } from '@quoin/contract/calcChecks';
import { DISCLAIMER } from '@quoin/contract/calculations';
import { CALC_TYPES } from '@quoin/engine/library';
import { FAILING } from '../engineering/failingDesigns';
import { addCalculation, chatAbout } from '../support/assistant';
import { accepting, BILL, buyingOffice } from '../support/procurement';
import { startTestServer } from '../support/testServer';

const server = await startTestServer({ env: { ASSISTANT_URL: '' } });
after(() => server.close());

async function setUp(values = {}) {
  const team = await server.newProject();
  const calculation = await addCalculation(team, values);
  const save = (content, client = team.editor, { id } = calculation) =>
    client.send('POST', `/calculations/${id}/revisions`, {
      note: 'Why',
      baseVersion: 1,
      ...content,
    });
  return { ...team, team, calculation, save, chat: chatAbout(team.editor, calculation) };
}

const applying = ({ id, proposal }) => ({ proposalId: id, inputs: proposedValues(proposal) });

test('offers the quick questions with no model, and says that typed ones need one', async () => {
  const { viewer, project, calculation } = await setUp();
  const { hasModel, questions } = await viewer.get('/assistant');
  assert.deepEqual([hasModel, questions.length], [false, 6]);
  for (const { contextType, key } of questions) {
    const reply = await chatAbout(viewer, { project, calculation }[contextType]).quick(key);
    assert.deepEqual([reply.role, reply.disclaimer], ['assistant', DISCLAIMER]);
  }
  const { status, body } = await chatAbout(viewer, project).send({ text: 'Make it pass' });
  assert.equal(status, 422);
  assert.match(body.message, /need a language model/);
});

test('makes a failing design of every type pass, by its most usual remedy', async () => {
  const { team, editor, save } = await setUp();
  for (const { type } of CALC_TYPES.filter(({ checks }) => checks.length > 0)) {
    const [inputs, remedy] = FAILING[type];
    const calculation = await addCalculation(team, { type, inputs });
    assert.equal(calculation.status, 'failing');
    const chat = chatAbout(editor, calculation);
    const reply = await chat.quick('make-it-pass');
    assert.deepEqual(Object.keys(proposedValues(reply.proposal)), [remedy]);

    const { body: saved } = await save(applying(reply), editor, calculation);
    assert.deepEqual([saved.number, saved.checks], [2, reply.proposal.checks]);
    const { status, governing } = await editor.get(`/calculations/${calculation.id}`);
    assert.equal(status, 'ok');
    assert.ok(reply.text.includes(` at ${formatUtilisation(governing.utilisation)}.`));

    const again = await chat.quick('make-it-pass');
    assert.match(again.text, /^It already passes/);
    assert.deepEqual([again.proposal, again.proposalState], [null, 'none']);
  }
});

test('names the other remedies, and says so where there is none', async () => {
  const beam = await setUp({ type: 'rc-beam', inputs: { gk: 24, qk: 16 } });
  assert.match((await beam.chat.quick('make-it-pass')).text, /instead:.* 25 mm.* 625 mm/s);

  const hopeless = await setUp({ inputs: { span: 25, gk: 500 } });
  const { text, proposal } = await hopeless.chat.quick('make-it-pass');
  assert.match(text, /No single change .* \(within its family\)/);
  assert.equal(proposal, null);
});

test('says what governs and what changed, in the revisions’ own figures', async () => {
  const { chat, save, calculation } = await setUp();
  const { label, utilisation } = calculation.governing;
  const figure = formatUtilisation(utilisation);
  const governs = await chat.quick('what-governs');
  assert.ok(governs.text.startsWith(`${label} governs revision 1, and fails at ${figure}.`));
  assert.match((await chat.quick('what-changed')).text, /^Nothing yet/);

  await save({ inputs: { section: 'IPE400' }, note: 'Heavier chiller' });
  const { text } = await chat.quick('what-changed');
  assert.match(text, /Erik Lindqvist changed section from IPE360 to IPE400.*Heavier chiller/s);
  assert.match(text, new RegExp(`From ${figure} to 0\\.\\d\\d, and now passes`));
});

test('writes its figures with the asker’s marks', async () => {
  const { chat, save } = await setUp();
  await save({ inputs: { span: 6.25 } });
  const numbers = { decimalMark: ',', groupMark: '.', groupSize: 3 };
  const { text } = (await chat.send({ question: 'what-changed', numbers })).body;
  assert.match(text, /from 6 m to 6,25 m.* at 1,\d\d/s);
  assert.doesNotMatch(text, /\d\.\d/);
});

test('says first that an edit which waits on the phone is not included', async () => {
  const { chat } = await setUp({ inputs: {} });
  const { text } = (await chat.send({ question: 'make-it-pass', waitingEdits: 1 })).body;
  assert.match(text, /^- Your waiting edit is not included.*Revision 1 passes/s);
  assert.doesNotMatch(text, /It already passes/);
});

test('finds what needs attention and where the budget is overrun, with links', async () => {
  const team = await server.newProject();
  const office = buyingOffice(team);
  const chat = chatAbout(team.viewer, team.project);
  assert.match((await chat.quick('needs-attention')).text, /^Nothing needs attention/);

  const { id } = await addCalculation(team);
  await addCalculation(team, { inputs: {} });
  await office.importBill();
  const { packageId } = await office.quote('Ash', { A: '9' });
  const lines = ['Frame', 'Roof'].map((name, n) => ({ costCode: `0${n}`, name, budget: '1000' }));
  await team.admin.put(`${office.path}/budget`, { lines });
  assert.match((await chat.quick('budget-overruns')).text, /^No cost code is over budget/);
  const expense = { costCode: '01', description: 'Slates', amount: '1250.50' };
  await team.admin.post(`${office.path}/expenses`, expense);

  const [summary, ...points] = (await chat.quick('needs-attention')).blocks;
  assert.equal(
    summary.text,
    '1 calculation fails, 1 package awaits a decision, 3 bill rows await review and 1 cost code is heading over budget.',
  );
  assert.deepEqual(
    points.map(({ link }) => link),
    [{ to: 'calculation', id }, { to: 'package', id: packageId }, { to: 'boq' }, { to: 'budget' }],
  );
  assert.match(
    (await chat.quick('budget-overruns')).text,
    /01 Roof: It is forecast £250.50 over budget, at £1,250.50 .* as a whole is forecast £250.50 over budget/s,
  );
});

test('ranks quotations by levelled total, and follows each change of a package', async () => {
  const team = await server.newProject();
  const office = buyingOffice(team);
  const lowest = async () =>
    (await chatAbout(team.viewer, team.project).quick('lowest-quotations')).blocks.at(-1).text;
  await office.importBill();
  await office.quote('Ash', { A: '9', B: '150' });
  const birch = await office.quote('Birch', { A: '10' });
  const birchPrice = '£7,000.00 levelled (£1,000.00 quoted, 1 line not priced)';
  assert.equal(
    await lowest(),
    `Ash is lowest at £6,900.00. That is £100.00 below Birch at ${birchPrice}. Ash is recommended.`,
  );

  await office.quote('Ash', { A: '8', B: '150' });
  assert.match(await lowest(), /^Ash is lowest at £6,800.00/);

  const [{ version }] = await office.packages();
  await team.approver.post(`/quotations/${birch.id}/decision`, accepting(version));
  assert.equal(
    await lowest(),
    `Awarded to Birch at ${birchPrice}. Ash at £6,800.00 was lower, but was rejected.`,
  );
});

test('recommends the sound quotation, and counts it in the budget’s forecast', async () => {
  const team = await server.newProject();
  const office = buyingOffice(team);
  const chat = chatAbout(team.viewer, team.project);
  await office.importBill();
  await office.quote('Ash', { A: '10', B: '0' });
  await office.quote('Birch', { A: '10', B: '150' });
  await team.admin.put(`${office.path}/budget`, { lines: [{ costCode: '1', budget: '5000' }] });
  assert.match(
    (await chat.quick('lowest-quotations')).text,
    /Birch is recommended, at £7,000.00. The quotation from Ash is lowest, but £6,000.00 of it is unsettled/,
  );
  assert.match(
    (await chat.quick('budget-overruns')).text,
    /as a whole is forecast £2,000.00 over budget/,
  );
});

test('follows every package that a new bill changes', async () => {
  const team = await server.newProject();
  const office = buyingOffice(team);
  await office.importBill();
  await office.quote('Ash', { A: '9' }, 'Digging');
  await office.quote('Birch', { A: '10', B: '150' }, 'Footings');

  await office.importBill(BILL.with(0, 'A,Excavate trenches,200,m3,10.00,2000.00'));
  const { blocks } = await chatAbout(team.viewer, team.project).quick('lowest-quotations');
  assert.deepEqual(
    blocks.slice(1).map(({ text }) => text),
    [
      'Ash has the only open quotation, at £1,800.00. Ash is recommended.',
      'Birch has the only open quotation, at £8,000.00. Birch is recommended.',
    ],
  );
});

test('applies a proposal once, only as its owner and only as it was made', async () => {
  const { team, chat, save, editor, approver } = await setUp();
  const [reply, discarded, overtaken] = [
    await chat.quick('make-it-pass'),
    await chat.quick('make-it-pass'),
    await chat.quick('make-it-pass'),
  ];
  const discard = ({ id }, client = editor) =>
    client.send('POST', `/assistant/messages/${id}/discard`);
  const refuses = async (saving, reason) =>
    assert.match((await saving).body.fields.proposalId, reason);
  assert.equal((await discard(discarded, approver)).status, 404);
  assert.equal((await discard(discarded)).body.proposalState, 'discarded');

  await refuses(save(applying(discarded)), /discarded/);
  await refuses(save(applying(reply), approver), /no proposal/);
  await refuses(save(applying(reply), editor, await addCalculation(team)), /another calculation/);
  await refuses(save({ ...applying(reply), inputs: { section: 'IPE600' } }), /every value/);
  const tooLong = { ...applying(reply), inputs: { section: 'IPE400', span: 99 } };
  assert.equal((await save(tooLong)).status, 422);

  await save({ inputs: {} }, approver);
  assert.equal((await save({ ...applying(reply), baseVersion: 2 })).status, 201);
  await refuses(save({ ...applying(reply), baseVersion: 3 }), /already been applied/);
  await refuses(save({ ...applying(overtaken), baseVersion: 3 }), /out of date/);
  assert.equal((await discard(reply)).status, 422);
  assert.deepEqual(
    (await chat.messages()).filter((it) => it.proposal).map((it) => it.proposalState),
    ['open', 'discarded', 'applied'],
  );
});

test('a proposal goes out of date when any input moves, and once merged shows what was saved', async () => {
  const { chat, save, approver } = await setUp();
  const reply = await chat.quick('make-it-pass');
  await save({ inputs: { qk: 30 } }, approver);
  const stale = await save({ ...applying(reply), baseVersion: 2 });
  assert.match(stale.body.fields.proposalId, /out of date/);

  const { body: merged } = await save({ inputs: proposedValues(reply.proposal), baseVersion: 2 });
  const [{ proposalState, proposal }] = await chat.messages();
  const verdicts = ({ checks }) => checks.map(({ utilisation, pass }) => [utilisation, pass]);
  assert.deepEqual([proposalState, proposal.saved.revision], ['applied', 3]);
  assert.deepEqual(verdicts(proposal.saved), verdicts(merged));
  assert.ok(merged.checks.some(({ pass }) => !pass));
});

test('keeps a chat for its own user, newest first and in pages', async () => {
  const { chat, editor, approver, outsider, calculation } = await setUp();
  await chat.quick('what-governs');
  const reply = await chat.quick('what-changed');
  const first = await editor.get(`${chat.path}&limit=3`);
  const second = await editor.get(`${chat.path}&limit=3&cursor=${first.nextCursor}`);
  assert.deepEqual(first.items[0], reply);
  assert.deepEqual(
    [second.items.map((it) => it.text), second.nextCursor],
    [['What governs?'], null],
  );

  assert.deepEqual(await chatAbout(approver, calculation).messages(), []);
  assert.equal((await outsider.send('GET', chat.path)).status, 404);
  const asking = await chatAbout(outsider, calculation).send({ question: 'what-governs' });
  assert.equal(asking.status, 404);
});

test('refuses a question that is missing, doubled, too long or for another kind of chat', async () => {
  const { chat } = await setUp();
  for (const [content, reason] of [
    [{}, /either text or/],
    [{ text: 'Why?', question: 'what-governs' }, /either text or/],
    [{ text: 'x'.repeat(1001) }, /1–1000 characters/],
    [{ question: 'needs-attention' }, /are what-governs, make-it-pass, what-changed/],
    [{ question: 'what-governs', contextId: 'beam' }, /contextId must be a UUID/],
  ]) {
    const { status, body } = await chat.send(content);
    assert.equal(status, 422);
    assert.match(body.message, reason);
  }
  assert.deepEqual(await chat.messages(), []);
});
