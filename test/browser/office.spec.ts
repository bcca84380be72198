import { BILL, BILL_HEADER } from '../support/procurement';
import { ADMIN_EMAIL } from '../support/testServer';
import { test as base, expect, expectAccessible } from './support/fixtures';

// A worker fixture of its own gives this file its own worker, and with it an empty database.
const test = base.extend<object, { isAlone: boolean }>({ isAlone: [true, { scope: 'worker' }] });

const APPROVER = 'amara@firm.test';
const RATES = ['Code,Description,Unit,Rate', 'E10,Concrete C30,m3,142.50', 'F10,Blockwork,m2,38'];
const BIDS = [
  "Ref,Description,Quantity,Unit,Engineer's Estimate,Ash Ltd,Birch Ltd",
  'A,Excavate trenches,100,m3,10,9,11',
  'B,Concrete in foundations,40,m3,150,140,155',
  'C,Damp-proof course,50,m,4,4,5',
];

test('a firm goes from an empty database to an order in the phone’s budget', async ({
  browser,
  server,
  page: phone,
  open,
}) => {
  test.slow();
  const laptop = await browser.newContext({ viewport: { width: 1280, height: 800 } });
  const office = await laptop.newPage();
  const main = office.getByRole('main');
  const follow = (name: string) => office.getByRole('link', { name, exact: true }).first().click();
  async function send(button: string, fields: Record<string, string> = {}) {
    for (const [label, text] of Object.entries(fields)) {
      await office.getByLabel(label, { exact: true }).fill(text);
    }
    await office.getByRole('button', { name: button, exact: true }).click();
  }
  async function choose(name: string, lines: string[]) {
    const file = { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
    await office.getByLabel('File', { exact: true }).setInputFiles(file);
  }

  await office.goto(server.url);
  await send('Send code', { Email: ADMIN_EMAIL });
  await expect(main).toContainText('Check your mail');
  await send('Sign in', { 'Six-digit code': server.mail.latestCode(ADMIN_EMAIL) });
  await expect(main).toContainText('Welcome to Quoin');

  await follow('Import a cost book');
  await send('Create cost book', { 'Cost book name': 'Our rates', Currency: 'gbp' });
  await choose('rates.csv', RATES);
  await send('Preview');
  await expect(main).toContainText('Concrete C30');
  await send('Import 2 items');
  await follow('Use in a new project');
  await send('Create project', { 'Project name': 'Mill Lane', 'Project code': 'ML-1' });

  await follow('Invite people');
  await office.getByRole('radio', { name: 'Approver' }).check();
  await send('Send invitation', { Email: APPROVER });
  await expect
    .poll(() => server.mail.mails.find(({ to }) => to === APPROVER)?.subject)
    .toContain('Mill Lane');

  await follow('Overview');
  await follow('Add a bill');
  await follow('Import a bill');
  await choose('bill.csv', [BILL_HEADER, ...BILL]);
  await send('Preview');
  await send('Import 3 rows');
  await expect(main).toContainText('bill.csv is imported: 3 rows, £7,200.00.');

  await follow('Overview');
  await follow('Add quotations');
  await follow('Import quotations');
  await choose('bids.csv', BIDS);
  await send('Preview', { Package: 'Groundworks' });
  await expect(office.getByRole('checkbox', { name: 'Estimate' })).not.toBeChecked();
  await expectAccessible(office);
  await send('Import 2 quotations');
  await expect(main).toContainText('2 quotations imported.');

  await follow('Overview');
  await follow('Add a budget');
  await follow('Set the budget');
  await send('Save budget', {
    'Cost code of line 1': '200',
    'Name of line 1': 'Ground',
    'Budget of line 1': '8000',
  });
  await expect(main).toContainText('The budget is saved.');

  await open(await server.signIn(APPROVER));
  await phone.getByRole('button', { name: 'Mill Lane' }).click();
  await phone.getByRole('tab', { name: 'Quotations' }).click();
  await expect(phone).toHaveURL(/tab=quotations/);
  const project = new URL(phone.url()).pathname;
  await phone.getByRole('button', { name: 'Groundworks' }).click();
  await phone.getByRole('button', { name: 'Accept Ash Ltd' }).click();
  await phone.getByRole('button', { name: 'Accept quotation' }).click();
  await expect(phone.getByText('Awarded to Ash Ltd', { exact: true }).last()).toBeVisible();

  await follow('Quotations');
  await follow('Groundworks');
  await office.emulateMedia({ colorScheme: 'dark' });
  await expectAccessible(office);
  await send('Issue order', { 'Cost code': '200' });
  await expect(main).toContainText('Order 1 is issued to Ash Ltd: £6,700.00.');
  await laptop.close();

  await phone.goto(`${project}?tab=budget`);
  await expect(phone.getByRole('button', { name: '200 Ground' })).toContainText(
    /£1,300.00.*£8,000.00.*£6,700.00/,
  );
});
