import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Group } from '@/components/Group';
import { PillGroup } from '@/components/PillGroup';
import { Row } from '@/components/Row';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SwitchRow } from '@/components/SwitchRow';
import { useServices } from '@/services/ServicesContext';
import type { Appearance } from '@/song/settings';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { updateSettings } from '@/store/settings/settingsSlice';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/tokens';

import { Screen } from '../layout/Screen';
import { ControlRow } from './ControlRow';
import { InterAppGroup } from './InterAppGroup';
import { LatencyGroup } from './LatencyGroup';
import { MetronomeGroup } from './MetronomeGroup';
import { PedalKeysGroup } from './PedalKeysGroup';

const APPEARANCE_OPTIONS: { value: Appearance; label: string }[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { appVersion } = useServices();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const headphoneReminder = useAppSelector((state) => state.settings.headphoneReminder);
  const appearance = useAppSelector((state) => state.settings.appearance);
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > SPACING.md)}
        style={[styles.scrollView, isScrolled && styles.scrolled]}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
      >
        <MetronomeGroup />
        <LatencyGroup />
        <Group
          title="Headphones"
          footer="Without headphones, the microphone also records what is playing."
        >
          <SwitchRow
            title="Headphone reminder"
            value={headphoneReminder}
            onChange={(isOn) => dispatch(updateSettings({ headphoneReminder: isOn }))}
          />
        </Group>
        <InterAppGroup />
        <PedalKeysGroup />
        <Group title="Appearance">
          <ControlRow>
            <PillGroup
              label="Appearance"
              isLabelHidden
              options={APPEARANCE_OPTIONS}
              value={appearance}
              onChange={(newAppearance) => dispatch(updateSettings({ appearance: newAppearance }))}
            />
          </ControlRow>
        </Group>
        <Group
          title="About"
          footer="Your songs are stored only on this device. To keep a copy elsewhere, choose Export Backup in a song’s menu."
        >
          <Row title="Version" value={appVersion} />
        </Group>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrollView: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.background },
  scrolled: { borderTopColor: colors.separator },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: 24,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
}));
