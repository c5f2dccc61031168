import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/ThemeContext';

import { Icon } from './Icon';
import { Row } from './Row';

interface ChoiceRowProps {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onPress: () => void;
  /** A checkbox instead of a radio button. */
  isMultiple?: boolean;
  /** Color of a dot before the title. */
  color?: string;
  disabled?: boolean;
}

export function ChoiceRow({
  isSelected,
  onPress,
  isMultiple = false,
  color,
  ...rowProps
}: ChoiceRowProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { playHaptic } = useServices();

  return (
    <Row
      {...rowProps}
      role={isMultiple ? 'checkbox' : 'radio'}
      aria-checked={isSelected}
      leading={color !== undefined && <View style={[styles.dot, { backgroundColor: color }]} />}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
    >
      <View style={[styles.mark, isMultiple && styles.square, isSelected && styles.selected]}>
        {isSelected && <Icon name="check" size={16} color={colors.onFill} />}
      </View>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dot: { width: 12, height: 12, borderRadius: 6 },
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    borderWidth: 1.5,
    borderColor: colors.secondaryText,
  },
  square: { borderRadius: 7 },
  selected: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
}));
