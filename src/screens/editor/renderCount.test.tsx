import { addClip, renderEditor } from '../../../test/support/renderEditor';
import { createTone } from '../../../test/support/signals';

const mockRecordCommit = jest.fn();

jest.mock('./EditorScreen', () => {
  const { Profiler } = jest.requireActual('react');
  const { EditorScreen } = jest.requireActual('./EditorScreen');
  return {
    EditorScreen: (props) => (
      <Profiler id="editor" onRender={mockRecordCommit}>
        <EditorScreen {...props} />
      </Profiler>
    ),
  };
});

test('during playback React commits once per beat, and not per frame', async () => {
  const app = await renderEditor();
  app.device.inputSignal = createTone(220);
  await addClip(app, { durationSec: 8 });
  await app.press('Loop', 'switch');
  await app.press('Play');
  await app.advance(750);
  mockRecordCommit.mockClear();

  await app.advance(3000);

  expect(mockRecordCommit).toHaveBeenCalledTimes(6);
});

test('a recording in the background causes no React commit', async () => {
  const app = await renderEditor();
  await app.press('Record');
  await app.perform(() => app.system.setForeground(false));
  await app.advance(750);
  mockRecordCommit.mockClear();

  await app.advance(3000);

  expect(mockRecordCommit).not.toHaveBeenCalled();
});
