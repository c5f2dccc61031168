import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { HeaderButton } from '@/components/HeaderButton';
import { TextField } from '@/components/TextField';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/ThemeContext';
import { HEADER_HEIGHT, SPACING, TOUCH_TARGET } from '@/theme/tokens';

interface SongListToolbarProps {
  /** The search text; null while the search field is closed. */
  query: string | null;
  onQueryChange: (query: string | null) => void;
  /** True once the large title is out of view. */
  isCollapsed: boolean;
  canSearch: boolean;
  canImport: boolean;
  onImport: () => void;
}

export function SongListToolbar({
  query,
  onQueryChange,
  isCollapsed,
  canSearch,
  canImport,
  onImport,
}: SongListToolbarProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();

  if (query !== null) {
    return (
      <View style={[styles.toolbar, styles.collapsed]}>
        <View style={styles.leading}>
          <TextField
            label="Search songs"
            isLabelHidden
            placeholder="Search songs"
            value={query}
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            onChangeText={onQueryChange}
            style={styles.searchField}
          />
        </View>
        <HeaderButton
          icon="close"
          label="Close search"
          color={colors.text}
          onPress={() => onQueryChange(null)}
        />
      </View>
    );
  }

  return (
    <View style={[styles.toolbar, isCollapsed && styles.collapsed]}>
      <View style={styles.leading}>
        {isCollapsed && (
          <AppText role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            Songs
          </AppText>
        )}
      </View>
      <HeaderButton icon="import" label="Import Backup" disabled={!canImport} onPress={onImport} />
      <HeaderButton
        icon="search"
        label="Search"
        disabled={!canSearch}
        onPress={() => onQueryChange('')}
      />
      <HeaderButton icon="settings" label="Settings" onPress={() => router.navigate('/settings')} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    zIndex: 1,
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.background,
  },
  collapsed: { borderBottomColor: colors.separator },
  leading: { flex: 1 },
  searchField: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.lg,
    borderRadius: TOUCH_TARGET / 2,
  },
}));
