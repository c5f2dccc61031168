import type { ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';

import type { Track } from '@/song/model';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/ThemeContext';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/theme/tokens';

/** Replaces a track's controls while the user chooses a track to rename. */
export function TrackNameButton(props: { track: Track; onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { name, index } = props.track;
  return (
    <Pressable
      role="button"
      aria-label={`Rename ${name}`}
      onPress={props.onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <View style={[styles.dot, { backgroundColor: colors.tracks[index] }]} />
      <Text numberOfLines={2} maxFontSizeMultiplier={1.3} style={styles.name}>
        {name}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    height: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginHorizontal: 2,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.fill,
  },
  pressed: { backgroundColor: colors.fillPressed },
  dot: { width: 8, height: 8, borderRadius: 4 },
  name: { flex: 1, fontSize: 13, fontWeight: '500', color: colors.text },
}));
