import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/Icon';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { togglePlayback } from '@/store/transport/playbackThunks';
import { selectEngineStatus } from '@/store/transport/transportSelectors';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/ThemeContext';
import { TOUCH_TARGET } from '@/theme/tokens';

export function PlayButton(): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const styles = useStyles();
  const { playHaptic } = useServices();
  const isRunning = useAppSelector((state) => selectEngineStatus(state).mode !== 'idle');

  return (
    <Pressable
      role="button"
      aria-label={isRunning ? 'Stop' : 'Play'}
      android_disableSound
      onPress={() => {
        void dispatch(togglePlayback());
        playHaptic('light');
      }}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Icon name={isRunning ? 'stop' : 'play'} size={38} color={colors.text} />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { backgroundColor: colors.fillPressed },
}));
