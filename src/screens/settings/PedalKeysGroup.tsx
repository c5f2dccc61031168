import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Group } from '@/components/Group';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { SPACING } from '@/theme/tokens';

const KEY_BINDINGS = [
  { action: 'Record', keys: ['Page Down', 'Down', 'Enter'] },
  { action: 'Undo', keys: ['Page Up', 'Up'] },
  { action: 'Play and Stop', keys: ['Space'] },
  { action: 'Next Section', keys: ['Right'] },
  { action: 'Previous Section', keys: ['Left'] },
];

export function PedalKeysGroup(): ReactElement {
  const styles = useStyles();
  return (
    <Group
      title="Foot pedal"
      footer="Connect a Bluetooth page turner, a USB footswitch or a keyboard. The keys work while a song is open."
    >
      {KEY_BINDINGS.map(({ action, keys }) => (
        <View key={action} accessible style={styles.row}>
          <AppText variant="control">{action}</AppText>
          <View style={styles.keys}>
            {keys.map((key) => (
              <AppText key={key} variant="footnote" style={styles.key}>
                {key}
              </AppText>
            ))}
          </View>
        </View>
      ))}
    </Group>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  keys: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  key: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: 6,
    backgroundColor: colors.fill,
    overflow: 'hidden',
  },
}));
