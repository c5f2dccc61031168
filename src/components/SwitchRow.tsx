import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useServices } from '@/services/ServicesContext';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { DURATION_MS } from '@/theme/tokens';

import { Row } from './Row';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so that it is one large target and one screen reader stop. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const { playHaptic } = useServices();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: DURATION_MS.fast }) },
    ],
  }));

  return (
    <Row
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => {
        playHaptic('selection');
        onChange(!value);
      }}
    >
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: 30 + THUMB_TRAVEL,
    padding: 2,
    borderRadius: 15,
    backgroundColor: colors.disabled,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: { width: 26, height: 26, borderRadius: 13, backgroundColor: colors.onFill },
}));
