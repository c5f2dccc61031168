import type { ReactElement } from 'react';

import { Group } from '@/components/Group';
import { PillGroup } from '@/components/PillGroup';
import { Slider } from '@/components/Slider';
import type { MetronomeSound } from '@/song/settings';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { updateSettings } from '@/store/settings/settingsSlice';

import { ControlRow } from './ControlRow';

const SOUND_OPTIONS: { value: MetronomeSound; label: string }[] = [
  { value: 'click', label: 'Click' },
  { value: 'woodblock', label: 'Woodblock' },
];

function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

export function MetronomeGroup(): ReactElement {
  const dispatch = useAppDispatch();
  const volume = useAppSelector((state) => state.settings.metronomeVolume);
  const sound = useAppSelector((state) => state.settings.metronomeSound);

  return (
    <Group title="Metronome">
      <ControlRow title="Volume" value={formatPercent(volume)}>
        <Slider
          label="Metronome volume"
          value={volume}
          min={0}
          max={1}
          step={0.01}
          accessibilityStep={0.1}
          formatValue={formatPercent}
          onChange={(metronomeVolume) => dispatch(updateSettings({ metronomeVolume }))}
        />
      </ControlRow>
      <ControlRow title="Sound">
        <PillGroup
          label="Metronome sound"
          isLabelHidden
          options={SOUND_OPTIONS}
          value={sound}
          onChange={(metronomeSound) => dispatch(updateSettings({ metronomeSound }))}
        />
      </ControlRow>
    </Group>
  );
}
