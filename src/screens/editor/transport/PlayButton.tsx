import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { togglePlayback } from '@/store/transport/playbackThunks';
import { selectEngineStatus } from '@/store/transport/transportSelectors';
import { useTheme } from '@/theme/ThemeContext';

export function PlayButton(): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const { playHaptic } = useServices();
  const isRunning = useAppSelector((state) => selectEngineStatus(state).mode !== 'idle');

  return (
    <IconButton
      icon={isRunning ? 'stop' : 'play'}
      iconSize={38}
      label={isRunning ? 'Stop' : 'Play'}
      color={colors.text}
      onPress={() => {
        void dispatch(togglePlayback());
        playHaptic('light');
      }}
    />
  );
}
