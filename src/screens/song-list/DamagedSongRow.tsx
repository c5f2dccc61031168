import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Dialog } from '@/components/Dialog';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { useAppDispatch } from '@/store/hooks';
import type { DamagedSong } from '@/store/library/librarySlice';
import { deleteSong } from '@/store/library/songThunks';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/ThemeContext';
import { RADIUS, SPACING } from '@/theme/tokens';

const TEXTS: Record<DamagedSong['reason'], { title: string; hint: string; warning: string }> = {
  unreadable: {
    title: 'Damaged song',
    hint: 'It could not be read. If you have a backup, import it.',
    warning: 'What is left of it will be removed, with its recordings. This cannot be undone.',
  },
  newerVersion: {
    title: 'Song from a newer version',
    hint: 'Update Riffspool to open it.',
    warning: 'The song is intact and will open after an update. Deleting it cannot be undone.',
  },
};

export function DamagedSongRow({ song }: { song: DamagedSong }): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const styles = useStyles();
  const [isConfirming, setIsConfirming] = useState(false);
  const { title, hint, warning } = TEXTS[song.reason];
  const closeDialog = (): void => setIsConfirming(false);

  return (
    <View style={styles.row}>
      <Icon name="warning" color={colors.recordText} />
      <View accessible style={styles.titles}>
        <AppText variant="row">{title}</AppText>
        <AppText variant="subtitle" color="secondaryText">
          {hint}
        </AppText>
      </View>
      <IconButton icon="delete" label={`Delete ${title}`} onPress={() => setIsConfirming(true)} />
      <Dialog
        isOpen={isConfirming}
        title="Delete this song?"
        message={warning}
        actions={[
          { label: 'Cancel', onPress: closeDialog },
          { label: 'Delete', variant: 'destructive', onPress: () => dispatch(deleteSong(song.id)) },
        ]}
        onClose={closeDialog}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.xs,
    padding: SPACING.md,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.tool,
    backgroundColor: colors.card,
  },
  titles: { flex: 1, gap: 2 },
}));
