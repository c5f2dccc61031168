import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { DISABLED_OPACITY, PRESSED_OPACITY, RADIUS, SPACING, TOUCH_TARGET } from '@/theme/tokens';

import { AppText } from './AppText';

/** More pills than this would be narrower than a touch target, so they take two lines. */
const MAX_COLUMN_COUNT = 6;

interface PillGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; disabled?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
  isLabelHidden?: boolean;
  disabled?: boolean;
}

/** A single choice among a few options, which wrap when they do not fit one line. */
export function PillGroup<Value>({
  label,
  options,
  value,
  onChange,
  isLabelHidden = false,
  disabled = false,
}: PillGroupProps<Value>): ReactElement {
  const styles = useStyles();
  const { playHaptic } = useServices();
  // Pills are equally wide unless a label needs more; the remainder is left for the gaps.
  const columnCount =
    options.length > MAX_COLUMN_COUNT ? Math.ceil(options.length / 2) : options.length;
  const minWidth = `${Math.floor(100 / columnCount) - 3}%` as const;

  return (
    <View style={styles.group}>
      {!isLabelHidden && (
        <AppText variant="footnote" color="secondaryText">
          {label}
        </AppText>
      )}
      <View role="radiogroup" aria-label={label} style={styles.pills}>
        {options.map((option) => {
          const isSelected = option.value === value;
          const isDisabled = disabled || option.disabled;
          return (
            <Pressable
              key={String(option.value)}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              disabled={isDisabled}
              onPress={() => {
                playHaptic('selection');
                onChange(option.value);
              }}
              style={({ pressed }) => [
                styles.pill,
                { minWidth },
                isSelected && styles.selected,
                pressed && styles.pressed,
                isDisabled && styles.disabled,
              ]}
            >
              <AppText
                variant="pill"
                color={isSelected ? 'onFill' : 'text'}
                style={isSelected && styles.selectedLabel}
              >
                {option.label}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: SPACING.sm },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  pill: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.accentFill },
  selectedLabel: { fontWeight: '700' },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
}));
