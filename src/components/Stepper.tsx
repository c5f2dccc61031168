import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/ThemeContext';
import { SPACING } from '@/theme/tokens';

import { IconButton } from './IconButton';
import { snapToStep } from './snapToStep';

interface StepperProps {
  /** Completes the button names "Decrease" and "Increase". */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  /** Shown between the buttons. */
  children: ReactNode;
}

export function Stepper({
  label,
  value,
  min,
  max,
  onChange,
  children,
}: StepperProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { playHaptic } = useServices();

  const changeBy = (delta: number): void => {
    playHaptic('selection');
    onChange(snapToStep(value + delta, { min, max, step: 1 }));
  };

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={`Decrease ${label}`}
        color={colors.text}
        disabled={value <= min}
        onPress={() => changeBy(-1)}
        style={styles.button}
      />
      <View style={styles.content}>{children}</View>
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        color={colors.text}
        disabled={value >= max}
        onPress={() => changeBy(1)}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  content: { flex: 1 },
  button: { backgroundColor: colors.fill },
}));
