import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { readLetterhead } from '@quoin/server/firm/firm';
import sharp from 'sharp';
import { officeBrowser } from '../support/officeBrowser';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
after(() => server.close());

const { admin, viewer } = await server.newProject();
const page = await officeBrowser(server).signIn(admin.user.email, '/office/firm');

test('the office sets the firm’s details, and refuses more lines than a page has room for', async () => {
  const long = await page.press('Save details', { Name: 'Ash & Co', Address: 'a\n'.repeat(9) });
  assert.match(long.field('Address').problem, /at most 8 lines/);

  await long.press('Save details', { Address: '1 Wharf Road \r\n\r\nLeeds' });
  assert.deepEqual(await viewer.get('/firm'), {
    name: 'Ash & Co',
    address: '1 Wharf Road\nLeeds',
    contact: '',
    hasLogo: false,
  });
});

test('a transparent logo is kept small and on white, and an SVG is refused', async () => {
  const form = await page.follow('Add a logo');
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="3000" height="600"/>';
  const refused = await form.press('Save logo', { File: new File([svg], 'logo.png') });
  assert.match(refused.field('File').problem, /PNG or a JPEG/);

  const png = await sharp(Buffer.from(svg)).png().toBuffer();
  const saved = await form.press('Save logo', { File: new File([png], 'logo.png') });
  const { logo } = await readLetterhead();
  const { data, info } = await sharp(logo).raw().toBuffer({ resolveWithObject: true });
  assert.deepEqual([info.width, info.channels, data[0]], [1000, 3, 255]);

  await saved.press('Remove logo');
  assert.equal((await viewer.send('GET', '/firm/logo')).status, 404);
});
