import { act, fireEvent, screen } from 'expo-router/testing-library';
import { openIntake } from '@/photos/intake';
import { projectsQuery } from '@/sync/storedQuery';
import { PROJECT } from '../core/support/modelServer';
import { createSite, noSignal } from '../core/support/site';
import { renderApp } from './support/renderApp';

const JPEG = new Uint8Array([0xff, 0xd8, 0xff, 0xd9]);

async function press(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

test('a photo taken while the app was killed goes from the offer to the full-screen view', async () => {
  const site = await createSite();
  const { phone } = site;
  await phone.core.session.setBiometrics(false);
  await phone.workspace.cache.load(projectsQuery);
  await phone.workspace.part(openIntake).pick(PROJECT, 'camera');
  phone.camera.pending = [{ uri: phone.disk.temporary(JPEG) }];
  await phone.core.stop();
  await site.restart();
  await site.connect(noSignal);

  renderApp(phone.core);
  await press('Finish adding');
  const caption = await screen.findByLabelText('Caption');
  await act(async () => fireEvent.changeText(caption, 'Pad F3'));
  await press('Save photo');
  await press(/^Pad F3.*Queued$/);

  await screen.findByRole('heading', { name: '1 of 1' });
  const layout = { width: 390, height: 600 };
  await act(async () =>
    fireEvent(screen.getByTestId('photo-frame'), 'layout', { nativeEvent: { layout } }),
  );
  const { props } = await screen.findByLabelText('Pad F3');
  expect(phone.disk.bytesAt(props.source[0].uri)).toEqual(JPEG);
  expect(props).toMatchObject({ allowDownscaling: false, cachePolicy: 'memory' });
  screen.unmount();
  await phone.core.stop();
});
