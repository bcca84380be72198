import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Rect } from 'react-native-svg';
import {
  budgetLineKind,
  budgetTotalsKind,
  packageKind,
  packageLinesKind,
  quotationPricesKind,
} from '@quoin/contract/records';
import { NOT_FOLLOWED } from '@/sync/feedState';
import { recordsKey } from '@/sync/recordStore';
import { projectsQuery } from '@/sync/storedQuery';
import { figuresOf } from '../../server/src/budget/variance';
import { level } from '../../server/src/procurement/levelling/level';
import { createSite, noSignal, type Site } from '../core/support/site';
import { renderApp } from './support/renderApp';

const project = {
  id: 'wharf',
  code: 'W',
  name: 'Wharf',
  currency: 'GBP',
  myRole: 'approver',
  updatedAt: '2026-05-11T08:00:00Z',
};

let site: Site;

/** Shows the screens these records as they are, with only the fields that a test needs. */
function hold({ type }, records: Record<string, object>, apartId?: string) {
  const { cache, stored } = site.phone.workspace;
  const entries = Object.entries(records).map(([id, record]) => [id, { id, record }] as const);
  cache.client.setQueryData(
    recordsKey({ projectId: 'wharf', type, id: apartId }),
    new Map(entries),
  );
  stored.setState({ wharf: { feed: { ...NOT_FOLLOWED, wholeTypes: [type] } } });
}

beforeEach(async () => {
  jest.useRealTimers();
  site = await createSite();
  await site.phone.core.session.setBiometrics(false);
  site.network.link = noSignal;
  await site.phone.workspace.cache.update(projectsQuery, () => [project]);
});
afterEach(() => {
  // The timers of queries made before the clock was faked would keep the process alive.
  jest.useRealTimers();
  site.phone.workspace.cache.client.clear();
  jest.useFakeTimers();
  site.phone.kill();
});

test('a screen reader hears whose rate each cell holds', async () => {
  const row = { id: 'A', ref: 'A', description: 'Trenches', quantity: '100', unit: 'm' };
  const { lines, ranked, ...figures } = level({
    rows: [{ ...row, rate: null, amount: null, alternate: null }],
    bids: Object.entries({ Ash: '9', Birch: '10' }).map(([id, rate]) => ({
      ...{ id, isSetAside: false, adjustments: [], settlements: {} },
      quoted: { A: { rate } },
    })),
    takenAlternates: [],
  });
  const received = { status: 'received', receivedAt: project.updatedAt, adjustments: [] };
  const quotations = ranked.map((bid) => ({ ...bid, ...received, supplierName: bid.id }));
  const named = { id: 'dig', projectId: 'wharf', name: 'Groundworks', version: 2, status: 'open' };
  for (const { id, prices } of ranked) hold(quotationPricesKind, { [id]: prices }, id);
  hold(packageLinesKind, { dig: lines }, 'dig');
  hold(packageKind, { dig: { ...named, ...figures, quotations } });

  renderApp(site.phone.core, '/projects/wharf/packages/dig');
  const table = await screen.findByText('Side by side');
  await act(async () => void fireEvent.press(table));
  const cell = await screen.findByLabelText('Ash, line A, £9.00, £900.00, lowest');
  expect(cell.props.accessible).toBe(true);
});

test('the native chart draws a budget as its share of an overrun', async () => {
  const totals = figuresOf('80', [{ kind: 'direct', spent: '100' }]);
  const lines = [{ costCode: '200', name: 'Frame', isBudgeted: true, ...totals }];
  hold(budgetTotalsKind, { wharf: totals });
  hold(budgetLineKind, { 200: lines[0] });

  renderApp(site.phone.core, '/projects/wharf?tab=budget');
  expect(await screen.findByText('£20.00 overspent')).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Rect).map(({ props }) => props.width)).toContain('79.20%');
});
