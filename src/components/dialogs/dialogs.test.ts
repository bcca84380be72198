import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { confirm, dismissDialogs, useDialogLine } from './dialogs';

const waiting = () => useDialogLine.getState().waiting;
const question = (title: string) => confirm({ title, confirmLabel: 'Yes' });

afterEach(dismissDialogs);

test('a double tap on an answer settles that dialog and leaves the next one open', async () => {
  const answers = Promise.all([question('First?'), question('Second?')]);
  const [, yes] = waiting()[0].buttons;
  yes.onPress();
  yes.onPress();
  assert.deepEqual(
    waiting().map(({ title }) => title),
    ['Second?'],
  );

  const [cancel] = waiting()[0].buttons;
  cancel.onPress();
  assert.deepEqual(await answers, [true, false]);
});

test('a double tap on the button that asks shows one dialog and acts once', async () => {
  const answers = Promise.all([question('Accept?'), question('Accept?')]);
  assert.equal(waiting().length, 1);
  waiting()[0].buttons[1].onPress();
  assert.deepEqual(await answers, [true, false]);
});

test('dismissing answers no to every open question', async () => {
  const answers = Promise.all([question('First?'), question('Second?')]);
  dismissDialogs();
  assert.deepEqual(await answers, [false, false]);
  assert.deepEqual(waiting(), []);
});
