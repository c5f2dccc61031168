import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/ThemeContext';

import { SongListScreen } from '../song-list/SongListScreen';
import { SIDEBAR_WIDTH, useIsSplitLayout } from './useIsSplitLayout';

/** The stack keeps its position in the tree, so rotating or resizing never remounts the editor. */
export function RootLayout(): ReactElement {
  const styles = useStyles();
  const { isDark } = useTheme();
  const isSplit = useIsSplitLayout();
  const isMotionReduced = useReducedMotion();

  return (
    <View style={styles.root}>
      {isSplit && (
        <View style={styles.sidebar}>
          <SongListScreen />
        </View>
      )}
      <View style={styles.pane}>
        {/* The navigation theme colors the native container that shows during a transition. */}
        <ThemeProvider value={isDark ? DarkTheme : DefaultTheme}>
          <Stack
            screenOptions={{
              headerShown: false,
              animation: isSplit || isMotionReduced ? 'none' : 'default',
              contentStyle: styles.screen,
            }}
          >
            <Stack.Screen name="index" />
            {/* The back swipe would compete with the timeline's drags and end a performance. */}
            <Stack.Screen name="song/[id]" options={{ gestureEnabled: false }} />
            {/* A back swipe from anywhere but the edge would compete with the sliders. */}
            <Stack.Screen name="settings" options={{ fullScreenGestureEnabled: false }} />
          </Stack>
        </ThemeProvider>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  sidebar: {
    width: SIDEBAR_WIDTH,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderRightColor: colors.separator,
  },
  pane: { flex: 1 },
  screen: { backgroundColor: colors.background },
}));
