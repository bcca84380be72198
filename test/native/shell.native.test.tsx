import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';
import { refusal } from '../core/support/modelServer';
import { clear, createSite, only, SAVES, type Site } from '../core/support/site';
import { renderApp } from './support/renderApp';

let site: Site;

beforeEach(async () => {
  jest.useRealTimers();
  site = await createSite();
  await site.phone.core.session.setBiometrics(false);
});
afterEach(() => site.phone.kill());

async function press(name: string, scope: Pick<typeof screen, 'findByRole'> = screen) {
  const button = await scope.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

test('pulling the project list down fetches it again, and spins until the answer', async () => {
  renderApp(site.phone.core);
  await screen.findByLabelText('Search projects');
  const control = () => screen.UNSAFE_getByType(RefreshControl);

  let answer = () => {};
  const answered = new Promise<void>((resolve) => (answer = resolve));
  site.network.link = (_request, deliver) => answered.then(deliver);
  site.server.projectIds = [];
  await act(async () => control().props.onRefresh());
  expect(control().props.refreshing).toBe(true);

  await act(async () => answer());
  await screen.findByText('No projects yet – create one on the web.');
  await waitFor(() => expect(control().props.refreshing).toBe(false));
});

test('data that a failing server cannot refresh is not passed off as current', async () => {
  renderApp(site.phone.core);
  await screen.findByLabelText('Search projects');
  const refresh = () => act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  site.network.link = only(/^GET \/projects/, () => refusal(500, 'Something went wrong.'));
  await refresh();
  await screen.findByText('Could not refresh · data from just now');

  site.network.link = clear;
  await refresh();
  await waitFor(() => expect(screen.queryByText(/^Could not refresh/)).toBeNull());
});

test('a link that arrives while Unlock is showing waits behind it', async () => {
  await site.phone.core.session.setBiometrics(true);
  site.phone.biometricResult = 'interrupted';
  await site.restart();
  renderApp(site.phone.core);
  await screen.findByText('Unlock Quoin');

  await act(async () => router.navigate('/settings'));
  expect(screen.queryByText('Sync queue', { includeHiddenElements: true })).toBeNull();

  site.phone.biometricResult = 'success';
  await press('Unlock');
  await screen.findByText('Sync queue');
});

test('signing in after a sign-out starts at Projects, not at the last screen', async () => {
  renderApp(site.phone.core, '/settings');
  await press('Sign out');
  await screen.findByText('Sign out?');
  await press('Sign out');
  await press('Sign in');
  await press('Not now');
  await screen.findByLabelText('Search projects');
});

test('Settings shows why items failed, discards one after asking, and retries the rest', async () => {
  site.network.link = only(SAVES, () => refusal(403, 'Your role is too low.'));
  await site.edit('dropped', { of: 'c1' });
  await site.edit('kept', { of: 'c2' });
  site.network.link = clear;
  renderApp(site.phone.core);
  await screen.findByText('2 could not sync');
  fireEvent.press(screen.getByText('2 need your attention'));

  const first = within(await screen.findByLabelText('Revision of c1'));
  expect(first.getByText('Your role is too low.')).toBeOnTheScreen();
  await press('Discard', first);
  expect(site.phone.items).toHaveLength(2);
  await press('Discard', within(await screen.findByLabelText('Discard this change?')));
  await press('Retry all');

  await screen.findByText('Everything is synced');
  expect([site.saved('c1'), site.saved('c2')]).toEqual([[], ['kept']]);
});
