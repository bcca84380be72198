// This comes first, as it mocks what the router loads.
import {
  act,
  configure,
  fireEvent,
  getMockContext,
  render,
  screen,
  waitFor,
} from 'expo-router/testing-library';
import { router } from 'expo-router';
import { estimateSummaryKind } from '@quoin/contract/records';
import { put } from '@/sync/keptKind';
import { clear, noSignal, only, SAVES } from '../core/support/site';
import { runOn } from './support/deviceScreen';
import { startProjectServer } from './support/projectServer';
import { openEditing } from '@/estimates/editing';

// The real one refuses a handler that is no worklet.
jest.dontMock('react-native-reanimated');
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/mock'));

const routes = getMockContext('src/app');

// Metro gives each module's `require` a `context` method, and Jest does not.
const everyRequire = Object.getPrototypeOf(require);
everyRequire.context = () => routes;
const { Root } = jest.requireActual('@/Root');
delete everyRequire.context;

const PROJECT = '/projects/[projectId]';
const CALCULATION = `${PROJECT}/calculations/[calculationId]`;
const ESTIMATE = `${PROJECT}/estimates/[estimateId]`;
const DRAWING = `${PROJECT}/documents/[documentId]`;

/** For each route, a text that shows it has its data, and then the same for each of its tabs. */
const SCREENS: Record<string, [string | RegExp, Record<string, string | RegExp>?]> = {
  '/': ['Canal Street Offices'],
  '/inbox': ['Column C1'],
  '/settings': ['Everything is synced'],
  '/+not-found': ['Nothing at this link'],
  [PROJECT]: [
    'Beam B1',
    {
      Estimates: 'Boundary wall',
      BOQ: 'Excavate trenches',
      Quotations: 'Substructure',
      Budget: '£20.00 over',
      Documents: 'Ground floor',
      Photos: 'Pad F3 before the pour',
    },
  ],
  [CALCULATION]: [
    'Governing check',
    {
      Inputs: 'Effective span',
      Results: /kNm$/,
      Trace: 'How each result was reached',
      History: 'Revision 1',
    },
  ],
  [`${CALCULATION}/revisions/[number]`]: ['Inputs since revision 1'],
  [`${CALCULATION}/edit`]: [/^(Pass|Fail)$/],
  [`${CALCULATION}/conflict`]: ['Nothing to resolve'],
  [`${CALCULATION}/sign-off`]: ['Prepared by Erik Lindqvist'],
  [`${PROJECT}/packs`]: ['1 revised since'],
  [`${PROJECT}/packs/[packId]`]: ['Now at revision 2'],
  [`${PROJECT}/packs/new`]: ['2. Column C1'],
  [`${PROJECT}/calculations/load-path`]: [/from Beam B1$/],
  [`${PROJECT}/calculations/update`]: ['None would fail.'],
  [`${PROJECT}/calculations/new`]: ['Timber'],
  [`${PROJECT}/calculations/new/[type]`]: [/^(Pass|Fail)$/],
  [ESTIMATE]: [
    '£144.50',
    { 'Mark-ups (1)': '£14.45', Breakdown: 'Not built up', Versions: 'Version 1' },
  ],
  [`${ESTIMATE}/versions/[number]/quote`]: ['2.25 m2 × £70.64'],
  [`${ESTIMATE}/versions/[number]`]: ['+£14.45'],
  [`${ESTIMATE}/conflict`]: ['Nothing to resolve'],
  [`${PROJECT}/what-changed`]: [/took the measurement Slab/],
  [`${PROJECT}/search`]: ['Find a record of this project'],
  [`${PROJECT}/costs`]: ['Reinforcement bar, 16 mm'],
  [`${PROJECT}/packages/[packageId]`]: ['Recommended', { 'Side by side': 'Not priced' }],
  [`${PROJECT}/cost-code`]: ['Out to tender'],
  [`${PROJECT}/variations`]: ['Deeper footings'],
  [`${PROJECT}/photos/[photoId]`]: ['Pad F3 before the pour'],
  [`${PROJECT}/photos/mark-up`]: ['This photo is no longer here'],
  [DRAWING]: ['On page'],
  [`${PROJECT}/evidence/[subjectType]/[subjectId]`]: ['Nothing attached yet'],
  [`${PROJECT}/photos/new`]: ['Nothing left to add'],
  [`${PROJECT}/assistant`]: ['Ask about this project'],
};

/** A route, the buttons that open a sheet there, and a text in it. */
const SHEETS: [string, (string | RegExp)[], string | RegExp][] = [
  [`${CALCULATION}/edit`, [/^Preview/], 'Nothing is saved yet'],
  [`${CALCULATION}/edit`, ['Find a value that passes'], 'Design choices'],
  [`${PROJECT}/calculations/new/[type]`, [/^Section: /], /Lightest that passes first/],
  [ESTIMATE, [/Facing brick/], 'Update line'],
  [ESTIMATE, ['More', 'Rename'], 'Estimate name'],
  [ESTIMATE, ['Share'], 'Internal spreadsheet'],
  [ESTIMATE, ['Own item'], 'Provisional'],
  [ESTIMATE, ['Section'], 'Section name'],
  [`${ESTIMATE}/versions/[number]/quote`, ['Add details'], 'Exclusions'],
  [`${PROJECT}/costs`, [/Wall tie/], 'Dimensions'],
  [`${PROJECT}?tab=boq`, ['Reject row A'], 'Reason'],
  [`${PROJECT}/packages/[packageId]`, ['Accept Birch'], 'This is not the recommended quotation'],
  [`${PROJECT}/packages/[packageId]`, [/^Show the lines/, /^Birch, line C/], 'Settle line'],
  [`${PROJECT}?tab=budget`, [/Forecast final cost/], 'Less commitments'],
  [`${PROJECT}?tab=budget`, ['By week'], /^Week of/],
  [`${PROJECT}/variations`, ['Reject variation 1'], 'Reason'],
  [`${PROJECT}?tab=photos`, ['Add photo'], 'Take photo'],
];

let server: Awaited<ReturnType<typeof startProjectServer>>;
let complaints: unknown[];

beforeAll(async () => {
  server = await startProjectServer();
});
afterAll(() => server.stop());

beforeEach(async () => {
  configure({ asyncUtilTimeout: 20_000, defaultIncludeHiddenElements: false });
  complaints = [];
  for (const level of ['error', 'warn'] as const) {
    jest.spyOn(console, level).mockImplementation((...words) => {
      // A real server answers when it likes, which React reports only under test.
      if (!/not wrapped in act/.test(words[0])) complaints.push(words.join(' '));
    });
  }

  await launch();
});
afterEach(() => {
  server.network.link = clear;
  expect(complaints).toEqual([]);
});

const sees = (text: string | RegExp) => screen.findAllByText(text);

async function launch(device: 'phone' | 'tablet' = 'phone') {
  runOn(device);
  render(<Root core={server.phone.core} />);
  await sees('Canal Street Offices');
}

function open(route: string) {
  const values = {
    ...server.ids,
    number: 2,
    type: 'steel-beam',
    subjectType: 'calculation',
    subjectId: server.ids.calculationId,
  };
  return act(async () => router.push(route.replace(/\[(\w+)]/g, (_, name) => values[name])));
}

async function press(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

/** The sheet's mock draws More's tabs inside the page that it hides. */
async function openTab(name: string) {
  if (!screen.queryByRole('tab', { name })) await press('More');
  const tab = screen.getAllByRole('tab', { name, includeHiddenElements: true }).at(-1);
  await act(async () => void fireEvent.press(tab));
}

test('every route and tab draws its data with no error or warning', async () => {
  const files = routes.keys().filter((file) => !/_layout|native-intent/.test(file));
  const paths = files.map((file) => file.replace(/^\.|(\/index)?(\.tsx)?$/g, '') || '/');
  expect(Object.keys(SCREENS).sort()).toEqual(paths.sort());

  for (const [route, [text, tabs = {}]] of Object.entries(SCREENS)) {
    await open(route);
    await sees(text);
    for (const [tab, content] of Object.entries(tabs)) {
      await openTab(tab);
      await sees(content);
    }
    await act(async () => router.back());
  }
}, 420_000);

test('the contents of sheets draw with no error or warning', async () => {
  // The sheet's mock draws it inside the page that it covers.
  configure({ defaultIncludeHiddenElements: true });
  for (const [route, buttons, text] of SHEETS) {
    await open(route);
    for (const button of buttons) await press(button);
    await sees(text);
    screen.unmount();
    await launch();
  }
}, 420_000);

const type = async (label: string | RegExp, text: string) => {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
};

test('on a tablet a calculation opens beside its list, and another tab closes it', async () => {
  screen.unmount();
  await launch('tablet');
  await open(PROJECT);
  await press(/^Beam B1/);
  await sees('Edit inputs');
  expect(screen.getByRole('button', { name: /^Beam B1/ })).toBeExpanded();
  await openTab('Budget');
  await sees('A cost code opens here.');
});

test('leaving during a slow save asks nothing, keeps no draft and closes no other screen', async () => {
  let answer = () => {};
  const answered = new Promise<void>((resolve) => (answer = resolve));
  server.network.link = only(SAVES, (_request, deliver) => answered.then(deliver));
  const drafts = () => server.phone.workspace.drafts.names(server.ids.projectId);

  await open(`${CALCULATION}/edit`);
  await type(/^Revision note/, 'Checked again');
  await waitFor(() => expect(drafts()).toHaveLength(1));
  await press('Save');
  await waitFor(() => expect(drafts()).toEqual([]));
  expect(server.phone.items).toHaveLength(1);

  await press('Back');
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  await open('/settings');
  answer();
  await sees('Revision 3 saved');
  await sees('Everything is synced');
});

test('a drawing draws its tiles and tools with no error or warning', async () => {
  configure({ defaultIncludeHiddenElements: true });
  await open(DRAWING);
  const layout = { width: 390, height: 600 };
  fireEvent(await screen.findByTestId('canvas'), 'layout', { nativeEvent: { layout } });
  await screen.findAllByTestId('tile');
  for (const name of ['Mark up', 'Done', 'Measure', 'Done', 'On page', 'More for Slab'])
    await press(name);
  await sees('Add to estimate');
});

test('an estimate that the list knows to be out of date says so', async () => {
  await open(ESTIMATE);
  await sees('£144.50');
  server.network.link = noSignal;
  const { projectId, estimateId } = server.ids;
  const { records, feed } = server.phone.workspace;
  const later = {
    ...(await records.get(estimateSummaryKind, projectId, estimateId)),
    serverVersion: 3,
  };
  await act(() => feed.enterReply(projectId, [put(estimateSummaryKind, estimateId, later)], 1e6));
  await sees('Superseded by version 3');
});

test('an unsaved estimate of a lost project says why it is shut, and sign-out lists it', async () => {
  const target = { projectId: 'lost', estimateId: 'fence' };
  await act(() =>
    server.phone.workspace.part(openEditing).change(target, () => ({ name: 'Site fence' })),
  );
  await open('/projects/lost/estimates/fence');
  await sees('Not one of your projects');

  await open('/settings');
  await press('Sign out');
  await sees('1 item has not synced and will be lost');
  await sees('Site fence');
});
