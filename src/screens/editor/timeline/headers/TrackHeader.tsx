import { memo, type ReactElement } from 'react';
import { Text, View } from 'react-native';

import { Slider } from '@/components/Slider';
import { MAX_TRACK_VOLUME, type Track } from '@/song/model';
import {
  commitTrackVolume,
  previewTrackVolume,
  toggleArm,
  toggleMute,
  toggleSolo,
} from '@/store/editor/trackThunks';
import { useAppDispatch } from '@/store/hooks';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/ThemeContext';

import { CompactButton } from './CompactButton';

interface TrackHeaderProps {
  track: Track;
  isAudible: boolean;
}

function formatVolume(volume: number): string {
  return `${Math.round(volume * 100)}%`;
}

export const TrackHeader = memo(function TrackHeader(props: TrackHeaderProps): ReactElement {
  const { id, index, name, armed, muted, soloed, volume } = props.track;
  const { colors } = useTheme();
  const styles = useStyles();
  const dispatch = useAppDispatch();

  return (
    <>
      <View style={styles.buttons}>
        <CompactButton
          label={`Arm ${name}`}
          isOn={armed}
          backgroundColor={armed ? colors.record : colors.fill}
          onPress={() => dispatch(toggleArm(id))}
        >
          <View style={[styles.armMark, armed && styles.armedMark]} />
        </CompactButton>
        <CompactButton
          label={`Mute ${name}`}
          isOn={muted}
          backgroundColor={muted ? colors.secondaryText : colors.fill}
          onPress={() => dispatch(toggleMute(id))}
        >
          <Text maxFontSizeMultiplier={1.3} style={[styles.letter, muted && styles.mutedLetter]}>
            M
          </Text>
        </CompactButton>
        <CompactButton
          label={`Solo ${name}`}
          isOn={soloed}
          backgroundColor={soloed ? colors.loop : colors.fill}
          onPress={() => dispatch(toggleSolo(id))}
        >
          <Text maxFontSizeMultiplier={1.3} style={[styles.letter, soloed && styles.soloedLetter]}>
            S
          </Text>
        </CompactButton>
      </View>
      <View style={styles.volume}>
        <Slider
          isCompact
          label={`Volume ${name}`}
          value={volume}
          min={0}
          max={MAX_TRACK_VOLUME}
          step={0.02}
          accessibilityStep={0.1}
          color={props.isAudible ? colors.tracks[index] : colors.disabled}
          formatValue={formatVolume}
          onChange={(value) => dispatch(previewTrackVolume(id, value))}
          onCommit={(value) => dispatch(commitTrackVolume(id, value))}
        />
      </View>
    </>
  );
});

const useStyles = createThemedStyles((colors) => ({
  buttons: { flexDirection: 'row' },
  volume: { paddingHorizontal: 3 },
  armMark: {
    width: 12,
    height: 12,
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colors.secondaryText,
  },
  armedMark: { borderColor: colors.onFill, backgroundColor: colors.onFill },
  letter: { fontSize: 13, fontWeight: '600', color: colors.secondaryText },
  mutedLetter: { fontWeight: '800', color: colors.editorBackground },
  soloedLetter: { fontWeight: '800', color: colors.onLoop },
}));
