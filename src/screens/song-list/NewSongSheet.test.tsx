import { screen } from '@testing-library/react-native';

import { dragSlider, renderApp } from '../../../test/support/renderApp';

async function renderNewSongSheet() {
  const app = await renderApp();
  await app.press('New Song');
  return app;
}

test('the defaults create "Song 1" at 120 BPM in 4/4', async () => {
  const app = await renderNewSongSheet();
  await app.press('Create');
  expect(app.getSong()).toMatchObject({ name: 'Song 1', tempoBpm: 120, timeSignature: '4/4' });
});

test('the entered values create the song', async () => {
  const app = await renderNewSongSheet();
  await app.enterText('Name', 'Jig');
  await app.enterText('Tempo', '180');
  await app.press('6/8', 'radio');
  await app.press('Create');
  expect(app.getSong()).toMatchObject({ name: 'Jig', tempoBpm: 180, timeSignature: '6/8' });
});

test.each([
  ['Name', '   ', 'Enter a name.'],
  ['Name', 'x'.repeat(61), 'Use 60 characters or fewer.'],
  ['Tempo', '39', 'Choose a tempo from 40 to 240 BPM.'],
  ['Tempo', '241', 'Choose a tempo from 40 to 240 BPM.'],
  ['Tempo', '', 'Choose a tempo from 40 to 240 BPM.'],
])('%s "%s" is refused', async (label, text, expectedMessage) => {
  const app = await renderNewSongSheet();
  await app.enterText(label, text);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create' })).toBeDisabled();
});

test.each([
  ['40', 'Decrease tempo'],
  ['240', 'Increase tempo'],
])('at %s BPM, "%s" is disabled', async (tempoText, buttonName) => {
  const app = await renderNewSongSheet();
  await app.enterText('Tempo', tempoText);
  expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
});

test('the slider sets the tempo', async () => {
  await renderNewSongSheet();
  await dragSlider('Tempo slider', 97);
  expect(screen.getByLabelText('Tempo')).toHaveDisplayValue('97');
});

test('taps 600 ms apart set 100 BPM', async () => {
  const app = await renderNewSongSheet();
  for (let tapIndex = 0; tapIndex < 4; tapIndex++) {
    await app.press('Tap tempo');
    await app.advance(600);
  }
  expect(screen.getByLabelText('Tempo')).toHaveDisplayValue('100');
});

test('a typed name is still there after closing and reopening the sheet', async () => {
  const app = await renderNewSongSheet();
  await app.enterText('Name', 'Half a title');
  await app.press('Close');
  await app.press('New Song');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Half a title');
});
