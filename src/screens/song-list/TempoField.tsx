import { type ReactElement, useRef } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FieldError } from '@/components/FieldError';
import { Slider } from '@/components/Slider';
import { Stepper } from '@/components/Stepper';
import { TextField } from '@/components/TextField';
import { useServices } from '@/services/ServicesContext';
import { clamp } from '@/song/clamp';
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '@/song/model';
import { addTempoTap, getTappedTempoBpm } from '@/song/tapTempo';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { RADIUS, SPACING } from '@/theme/tokens';

const TEMPO_RANGE = { min: MIN_TEMPO_BPM, max: MAX_TEMPO_BPM };

interface TempoFieldProps {
  /** Digits only; it can be empty or out of range while the user types. */
  text: string;
  error: string | undefined;
  hasSlider: boolean;
  onChangeText: (text: string) => void;
}

/** Sets a tempo by typing, stepping, sliding or tapping along. */
export function TempoField({
  text,
  error,
  hasSlider,
  onChangeText,
}: TempoFieldProps): ReactElement {
  const styles = useStyles();
  const { playHaptic } = useServices();
  const tapTimesMs = useRef<number[]>([]);
  const tempoBpm = clamp(Number(text), MIN_TEMPO_BPM, MAX_TEMPO_BPM);
  const setTempo = (newTempoBpm: number): void => onChangeText(String(newTempoBpm));

  const handleTap = (): void => {
    playHaptic('light');
    tapTimesMs.current = addTempoTap(tapTimesMs.current, performance.now());
    const tappedTempoBpm = getTappedTempoBpm(tapTimesMs.current);
    if (tappedTempoBpm !== null) setTempo(tappedTempoBpm);
  };

  return (
    <View>
      <AppText aria-hidden variant="footnote" color="secondaryText">
        Tempo (BPM)
      </AppText>
      <View style={styles.controls}>
        <View style={styles.stepper}>
          <Stepper label="tempo" value={tempoBpm} {...TEMPO_RANGE} onChange={setTempo}>
            <TextField
              label="Tempo"
              isLabelHidden
              value={text}
              inputMode="numeric"
              maxLength={3}
              selectTextOnFocus
              onChangeText={(newText) => onChangeText(newText.replace(/\D/g, ''))}
              style={[styles.input, error !== undefined && styles.invalidInput]}
            />
          </Stepper>
        </View>
        <Pressable
          role="button"
          aria-label="Tap tempo"
          accessibilityHint="Tap several times in time with your music"
          onPress={handleTap}
          style={({ pressed }) => [styles.tapButton, pressed && styles.pressedTapButton]}
        >
          <AppText variant="pill" color="accentText">
            Tap tempo
          </AppText>
        </Pressable>
      </View>
      <FieldError message={error} />
      {hasSlider && (
        <Slider
          label="Tempo slider"
          value={tempoBpm}
          {...TEMPO_RANGE}
          step={1}
          accessibilityStep={5}
          formatValue={(value) => `${value} BPM`}
          onChange={setTempo}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.md,
    marginTop: SPACING.sm,
    marginBottom: SPACING.xs,
  },
  stepper: { flexGrow: 3, flexBasis: 196 },
  input: { paddingHorizontal: 0, fontSize: 22, fontWeight: '600', textAlign: 'center' },
  invalidInput: { borderColor: colors.record },
  tapButton: {
    flexGrow: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentTint,
  },
  pressedTapButton: { backgroundColor: colors.fillPressed, transform: [{ scale: 0.96 }] },
}));
