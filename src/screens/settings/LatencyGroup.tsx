import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import type { AudioRoute } from '@/audio/device/AudioDevice';
import { Group } from '@/components/Group';
import { Icon } from '@/components/Icon';
import type { IconName } from '@/components/icons';
import { Row } from '@/components/Row';
import { Slider } from '@/components/Slider';
import { Stepper } from '@/components/Stepper';
import { MAX_LATENCY_OFFSET_MS } from '@/song/settings';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { updateSettings } from '@/store/settings/settingsSlice';
import { clearCalibration } from '@/store/transport/calibrationThunks';
import { selectEngineStatus, selectIsRecording } from '@/store/transport/transportSelectors';
import { useTheme } from '@/theme/ThemeContext';

import { CalibrationSheet } from './CalibrationSheet';
import { ControlRow } from './ControlRow';

const OFFSET_RANGE = { min: -MAX_LATENCY_OFFSET_MS, max: MAX_LATENCY_OFFSET_MS };

const ROUTE_ICONS: Record<AudioRoute['outputKind'], IconName> = {
  speaker: 'speaker',
  wired: 'headphones',
  bluetooth: 'bluetooth',
  other: 'speaker',
};

function formatOffset(offsetMs: number): string {
  if (offsetMs === 0) return '0 ms';
  return `${offsetMs > 0 ? '+' : '−'}${Math.abs(offsetMs)} ms`;
}

export function LatencyGroup(): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const route = useAppSelector((state) => selectEngineStatus(state).route);
  const isRecording = useAppSelector(selectIsRecording);
  const offsetMs = useAppSelector((state) => state.settings.latencyOffsetMs);
  const measuredMs = useAppSelector(
    (state): number | undefined => state.settings.measuredRoundTripMsByRouteId[route.id],
  );
  // The editor's offer for a new Bluetooth device links here with this parameter.
  const { calibrate } = useLocalSearchParams();
  const [isSheetOpen, setIsSheetOpen] = useState(calibrate === '1');

  const setOffset = (latencyOffsetMs: number): void => {
    dispatch(updateSettings({ latencyOffsetMs }));
  };

  return (
    <>
      <Group
        title="Latency"
        footer="If new layers still sound late after calibrating, raise the offset. If they sound early, lower it."
      >
        <Row
          icon={ROUTE_ICONS[route.outputKind]}
          title={route.name}
          subtitle={measuredMs === undefined ? 'Estimated, not calibrated' : 'Calibrated'}
          value={`${Math.round(measuredMs ?? route.outputLatencyMs + route.inputLatencyMs)} ms`}
        />
        <Row
          icon="countIn"
          title="Calibrate"
          subtitle={isRecording ? 'Finish the recording first' : undefined}
          disabled={isRecording}
          onPress={() => setIsSheetOpen(true)}
        >
          <Icon name="chevronRight" size={18} color={colors.secondaryText} />
        </Row>
        {measuredMs !== undefined && (
          <Row
            icon="reset"
            title="Reset calibration"
            onPress={() => dispatch(clearCalibration())}
          />
        )}
        <ControlRow title="Input latency offset" value={formatOffset(offsetMs)}>
          <Stepper label="latency offset" value={offsetMs} {...OFFSET_RANGE} onChange={setOffset}>
            <Slider
              label="Input latency offset"
              value={offsetMs}
              {...OFFSET_RANGE}
              step={1}
              accessibilityStep={5}
              formatValue={formatOffset}
              onChange={setOffset}
            />
          </Stepper>
        </ControlRow>
      </Group>
      <CalibrationSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
