import { type ReactElement, useEffect } from 'react';

import type { InputSource } from '@/audio/device/AudioDevice';
import { ChoiceRow } from '@/components/ChoiceRow';
import { Group } from '@/components/Group';
import { PillGroup } from '@/components/PillGroup';
import { SwitchRow } from '@/components/SwitchRow';
import type { Song } from '@/song/model';
import { FIXED_LENGTH_BAR_COUNTS, RECORD_MODES, type Settings } from '@/song/settings';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSettings, updateSettings } from '@/store/settings/settingsSlice';
import { refreshInputSources, selectInputSource } from '@/store/transport/microphone';
import { selectEngineStatus } from '@/store/transport/transportSelectors';

import { formatBarCount, RECORD_MODE_LABELS } from '../labels';
import { getStartOnSoundNote, getTempoFromFirstLoopNote } from './recordSetupNotes';

const MODE_OPTIONS = RECORD_MODES.map((mode) => ({ value: mode, label: RECORD_MODE_LABELS[mode] }));
const COUNT_IN_OPTIONS = ([null, 1, 2] as const).map((barCount) => ({
  value: barCount,
  label: barCount === null ? 'Off' : formatBarCount(barCount),
}));
const LENGTH_OPTIONS = [null, ...FIXED_LENGTH_BAR_COUNTS].map((barCount) => ({
  value: barCount,
  label: barCount === null ? 'Free' : String(barCount),
}));
const SOURCE_SUBTITLES: Record<InputSource['kind'], string | undefined> = {
  microphone: undefined,
  app: 'Audio from another app',
  host: 'Audio from a routing host',
};

export function RecordSetupForm({ song }: { song: Song }): ReactElement {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const inputSources = useAppSelector((state) => state.transport.inputSources);
  const { inputSourceId } = useAppSelector(selectEngineStatus);
  const update = (changes: Partial<Settings>): void => void dispatch(updateSettings(changes));
  const isLinear = settings.recordMode === 'linear';

  useEffect(() => {
    void dispatch(refreshInputSources());
  }, [dispatch]);

  return (
    <>
      <PillGroup
        label="Mode"
        options={MODE_OPTIONS}
        value={settings.recordMode}
        onChange={(recordMode) => update({ recordMode })}
      />
      <PillGroup
        label="Count-in"
        options={COUNT_IN_OPTIONS}
        value={settings.countInEnabled ? settings.countInBarCount : null}
        onChange={(barCount) =>
          update({
            countInEnabled: barCount !== null,
            countInBarCount: barCount ?? settings.countInBarCount,
          })
        }
      />
      <PillGroup
        label={isLinear ? 'Fixed length: not used in Linear mode' : 'Fixed length in bars'}
        options={LENGTH_OPTIONS}
        value={settings.fixedLengthBarCount}
        disabled={isLinear}
        onChange={(fixedLengthBarCount) => update({ fixedLengthBarCount })}
      />
      <Group>
        <SwitchRow
          title="Snap to beat"
          subtitle="Rounds loops and edits to whole beats"
          value={settings.snapEnabled}
          onChange={(snapEnabled) => update({ snapEnabled })}
        />
        <SwitchRow
          title="Start on sound"
          subtitle={getStartOnSoundNote(settings) ?? 'From a stop, waits for your first note'}
          value={settings.startOnSound}
          onChange={(startOnSound) => update({ startOnSound })}
        />
        <SwitchRow
          title="Tempo from first loop"
          subtitle={getTempoFromFirstLoopNote(song, settings) ?? 'The song follows what you play'}
          value={settings.tempoFromFirstLoop}
          onChange={(tempoFromFirstLoop) => update({ tempoFromFirstLoop })}
        />
      </Group>
      <Group
        title="Input source"
        footer={inputSources.length === 1 ? 'No other app offers audio right now.' : undefined}
      >
        {inputSources.map((source) => (
          <ChoiceRow
            key={source.id}
            title={source.name}
            subtitle={SOURCE_SUBTITLES[source.kind]}
            isSelected={source.id === inputSourceId}
            onPress={() => void dispatch(selectInputSource(source.id))}
          />
        ))}
      </Group>
    </>
  );
}
