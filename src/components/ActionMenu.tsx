import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/ThemeContext';
import { DISABLED_OPACITY, RADIUS, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Sheet } from './Sheet';

/** A longer menu has two columns in a wide sheet, so that it fits a phone in landscape. */
const MAX_SINGLE_COLUMN_ITEM_COUNT = 6;

export interface ActionMenuItem {
  label: string;
  icon: IconName;
  onPress: () => void;
  disabled?: boolean;
  isDestructive?: boolean;
}

interface ActionMenuProps {
  isOpen: boolean;
  title: string;
  items: ActionMenuItem[];
  /** Shown under the items. */
  footnote?: string;
  /** Also called before the `onPress` of a chosen item. */
  onClose: () => void;
}

export function ActionMenu({
  isOpen,
  title,
  items,
  footnote,
  onClose,
}: ActionMenuProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <View role="menu" aria-label={title} style={styles.menu}>
        {items.map((item) => (
          <Pressable
            key={item.label}
            role="menuitem"
            aria-label={item.label}
            disabled={item.disabled}
            onPress={() => {
              onClose();
              item.onPress();
            }}
            style={({ pressed }) => [
              styles.item,
              items.length > MAX_SINGLE_COLUMN_ITEM_COUNT && styles.columnItem,
              pressed && styles.pressed,
              item.disabled && styles.disabled,
            ]}
          >
            <Icon name={item.icon} color={item.isDestructive ? colors.record : colors.accent} />
            <AppText
              variant="control"
              color={item.isDestructive ? 'recordText' : 'text'}
              style={styles.label}
            >
              {item.label}
            </AppText>
          </Pressable>
        ))}
      </View>
      {footnote !== undefined && (
        <AppText variant="footnote" color="secondaryText">
          {footnote}
        </AppText>
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  menu: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.md },
  item: {
    width: '100%',
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.tool,
  },
  columnItem: { width: 250, flexGrow: 1 },
  label: { flex: 1 },
  pressed: { backgroundColor: colors.fill },
  disabled: { opacity: DISABLED_OPACITY },
}));
