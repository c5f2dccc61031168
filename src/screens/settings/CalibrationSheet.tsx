import { type ReactElement, useEffect } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { calibrateLatency } from '@/store/transport/calibrationThunks';
import { selectEngineStatus } from '@/store/transport/transportSelectors';
import { resetCalibration } from '@/store/transport/transportSlice';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/ThemeContext';
import { SPACING } from '@/theme/tokens';

import { describeCalibration } from './describeCalibration';

const BADGE_SIZE = 72;

interface CalibrationSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function CalibrationSheet({ isOpen, onClose }: CalibrationSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} title="Calibrate latency" onClose={onClose}>
      <CalibrationSteps onDone={onClose} />
    </Sheet>
  );
}

function CalibrationSteps({ onDone }: { onDone: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const services = useServices();
  const { colors } = useTheme();
  const styles = useStyles();
  const calibration = useAppSelector((state) => state.transport.calibration);
  const route = useAppSelector((state) => selectEngineStatus(state).route);
  const { icon, title, hint } = describeCalibration(calibration, route);
  const isMeasuring = calibration.state === 'measuring';
  const hasFailed = calibration.state === 'failed';
  const isMicrophoneDenied = hasFailed && calibration.reason === 'microphoneDenied';
  const startMeasurement = (): void => void dispatch(calibrateLatency());

  // Closing the sheet also cancels a running measurement.
  useEffect(() => () => void dispatch(resetCalibration()), [dispatch]);

  // Speech during the measurement would reach the microphone.
  useAnnouncement(isMeasuring ? undefined : `${title}. ${hint}`);

  return (
    <>
      <View style={styles.status}>
        <View style={[styles.badge, hasFailed && styles.failedBadge]}>
          {isMeasuring ? (
            <ActivityIndicator aria-label="Measuring" size="large" color={colors.accent} />
          ) : (
            <Icon name={icon} size={36} color={hasFailed ? colors.record : colors.accent} />
          )}
        </View>
        <AppText variant="title" style={styles.text}>
          {title}
        </AppText>
        <AppText color="secondaryText" style={styles.text}>
          {hint}
        </AppText>
      </View>
      <View style={styles.actions}>
        {isMicrophoneDenied && (
          <Button label="Open Settings" onPress={() => void services.openSystemSettings()} />
        )}
        {calibration.state === 'ready' && <Button label="Start" onPress={startMeasurement} />}
        {isMeasuring && <Button label="Cancel" variant="secondary" onPress={onDone} />}
        {calibration.state === 'measured' && <Button label="Done" onPress={onDone} />}
        {hasFailed && (
          <Button
            label="Try Again"
            variant={isMicrophoneDenied ? 'secondary' : 'primary'}
            onPress={startMeasurement}
          />
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The minimum keeps the sheet at one height through the steps.
  status: { minHeight: 200, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.xs,
    borderRadius: BADGE_SIZE / 2,
    backgroundColor: colors.accentTint,
  },
  failedBadge: { backgroundColor: colors.recordTint },
  text: { textAlign: 'center' },
  actions: { gap: SPACING.sm },
}));
