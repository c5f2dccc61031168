import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeaderButton } from '@/components/HeaderButton';
import { IconButton } from '@/components/IconButton';
import type { IconName } from '@/components/icons';
import { useServices } from '@/services/ServicesContext';
import type { Song } from '@/song/model';
import { toggleLoop } from '@/store/editor/songControlThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSettings, updateSettings } from '@/store/settings/settingsSlice';
import { moveLoopSection } from '@/store/transport/playbackThunks';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/ThemeContext';
import { SPACING } from '@/theme/tokens';

import type { Playhead } from '../playhead/usePlayhead';
import type { EditorLayout } from '../useEditorLayout';
import { PlayButton } from './PlayButton';
import { PositionDisplay } from './PositionDisplay';
import { RecordButton } from './RecordButton';
import { TempoControl } from './TempoControl';

/** Single fields instead of the song, so that an edit or a volume drag does not render it. */
interface TransportProps extends Pick<
  Song,
  'tempoBpm' | 'baseTempoBpm' | 'timeSignature' | 'loopEnabled' | 'loopStartBeat'
> {
  playhead: Playhead;
  layout: EditorLayout;
}

export const Transport = memo(function Transport({
  playhead,
  layout,
  ...song
}: TransportProps): ReactElement {
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const { metronomeEnabled, countInEnabled } = useAppSelector(selectSettings);

  const position = (
    <View style={styles.position}>
      <SectionButton direction={-1} disabled={!song.loopEnabled || song.loopStartBeat === 0} />
      <PositionDisplay beat={playhead.beat} timeSignature={song.timeSignature} />
      <SectionButton direction={1} disabled={!song.loopEnabled} />
    </View>
  );
  const tempo = <TempoControl tempoBpm={song.tempoBpm} baseTempoBpm={song.baseTempoBpm} />;
  const record = <RecordButton loopProgress={playhead.loopProgress} />;
  const metronome = (
    <ToggleButton
      icon="metronome"
      label="Metronome"
      isActive={metronomeEnabled}
      onToggle={() => dispatch(updateSettings({ metronomeEnabled: !metronomeEnabled }))}
    />
  );
  const countIn = (
    <ToggleButton
      icon="countIn"
      label="Count-in"
      isActive={countInEnabled}
      onToggle={() => dispatch(updateSettings({ countInEnabled: !countInEnabled }))}
    />
  );
  const loop = (
    <ToggleButton
      icon="loop"
      label="Loop"
      isActive={song.loopEnabled}
      onToggle={() => dispatch(toggleLoop())}
    />
  );

  if (layout === 'column') {
    return (
      <View style={styles.column}>
        <View style={styles.buttons}>{position}</View>
        {tempo}
        <View style={styles.buttons}>
          {metronome}
          {countIn}
          {loop}
        </View>
        <View style={styles.buttons}>
          {record}
          <PlayButton />
        </View>
      </View>
    );
  }

  const buttons = (
    <View style={[styles.buttons, layout === 'row' && styles.rowButtons]}>
      {metronome}
      {countIn}
      {record}
      <PlayButton />
      {loop}
    </View>
  );

  if (layout === 'row') {
    return (
      <View style={styles.row}>
        <View style={styles.rowSide}>{position}</View>
        {buttons}
        <View style={styles.rowSide}>{tempo}</View>
      </View>
    );
  }

  return (
    <View style={styles.stack}>
      <View style={styles.readouts}>
        {position}
        <View style={styles.tempo}>{tempo}</View>
      </View>
      {buttons}
    </View>
  );
});

interface ToggleButtonProps {
  icon: IconName;
  label: string;
  isActive: boolean;
  onToggle: () => void;
}

function ToggleButton({ onToggle, ...buttonProps }: ToggleButtonProps): ReactElement {
  const { playHaptic } = useServices();
  return (
    <HeaderButton
      {...buttonProps}
      onPress={() => {
        onToggle();
        playHaptic('selection');
      }}
    />
  );
}

interface SectionButtonProps {
  direction: 1 | -1;
  disabled: boolean;
}

function SectionButton({ direction, disabled }: SectionButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const { playHaptic } = useServices();
  return (
    <IconButton
      icon={direction === 1 ? 'nextSection' : 'previousSection'}
      label={direction === 1 ? 'Next Section' : 'Previous Section'}
      color={colors.text}
      disabled={disabled}
      onPress={() => {
        dispatch(moveLoopSection(direction));
        playHaptic('light');
      }}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  position: { flexDirection: 'row', alignItems: 'center' },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },

  stack: { paddingTop: 6, paddingBottom: 2, paddingHorizontal: SPACING.xs },
  readouts: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  tempo: { flex: 1 },

  row: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm, gap: SPACING.md },
  rowButtons: { gap: SPACING.sm },
  rowSide: { flex: 1 },

  column: {
    width: 196,
    justifyContent: 'space-evenly',
    paddingLeft: SPACING.md,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
  },
}));
