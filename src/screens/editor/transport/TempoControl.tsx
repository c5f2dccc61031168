import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Slider } from '@/components/Slider';
import { useServices } from '@/services/ServicesContext';
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM, type Song } from '@/song/model';
import { resetTempo, setTempo } from '@/store/editor/songControlThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsRecording } from '@/store/transport/transportSelectors';
import { useTheme } from '@/theme/ThemeContext';
import { SPACING } from '@/theme/tokens';

import { formatPitchShift, formatTempo } from '../labels';

const CAPTION_PROPS = {
  variant: 'footnote',
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.1,
} as const;

export function TempoControl({
  tempoBpm,
  baseTempoBpm,
}: Pick<Song, 'tempoBpm' | 'baseTempoBpm'>): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const { playHaptic } = useServices();
  const isRecording = useAppSelector(selectIsRecording);

  return (
    <View>
      <View style={styles.captions}>
        <AppText
          {...CAPTION_PROPS}
          color={isRecording ? 'secondaryText' : 'text'}
          style={styles.tempo}
        >
          {formatTempo(tempoBpm)}
        </AppText>
        <AppText {...CAPTION_PROPS} color="secondaryText" adjustsFontSizeToFit style={styles.pitch}>
          {formatPitchShift({ tempoBpm, baseTempoBpm })}
        </AppText>
      </View>
      <View style={styles.controls}>
        <View style={styles.slider}>
          <Slider
            label="Tempo"
            value={tempoBpm}
            min={MIN_TEMPO_BPM}
            max={MAX_TEMPO_BPM}
            step={1}
            disabled={isRecording}
            formatValue={(bpm) =>
              `${formatTempo(bpm)}, ${formatPitchShift({ tempoBpm: bpm, baseTempoBpm })}`
            }
            onChange={(bpm) => dispatch(setTempo(bpm))}
          />
        </View>
        <IconButton
          icon="reset"
          label="Original tempo"
          color={colors.accent}
          disabled={isRecording || tempoBpm === baseTempoBpm}
          onPress={() => {
            dispatch(resetTempo());
            playHaptic('light');
          }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  captions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingRight: SPACING.md,
  },
  tempo: { fontWeight: '600', flexShrink: 0 },
  pitch: { flex: 1, textAlign: 'right' },
  // The touch targets reach up under the captions, which keeps the transport low.
  controls: { flexDirection: 'row', marginTop: -SPACING.sm },
  slider: { flex: 1 },
});
