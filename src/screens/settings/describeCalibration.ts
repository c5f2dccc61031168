import type { AudioRoute } from '@/audio/device/AudioDevice';
import type { IconName } from '@/components/icons';
import type { RootState } from '@/store/types';

type Calibration = RootState['transport']['calibration'];
type FailureReason = Extract<Calibration, { state: 'failed' }>['reason'];

interface CalibrationDescription {
  icon: IconName;
  title: string;
  hint: string;
}

function describeFailure(reason: FailureReason, setupHint: string): CalibrationDescription {
  switch (reason) {
    case 'signalNotFound':
      return { icon: 'warning', title: 'The test sound was not heard', hint: setupHint };
    case 'inconsistent':
      return {
        icon: 'warning',
        title: 'The measurements did not agree',
        hint: 'Find a quieter spot, and keep everything still while the sound plays.',
      };
    case 'microphoneDenied':
      return {
        icon: 'microphoneOff',
        title: 'The microphone is off',
        hint: 'Calibration listens for a test sound. Allow the microphone in system settings.',
      };
    case 'audioUnavailable':
      return {
        icon: 'warning',
        title: 'Audio is unavailable',
        hint: 'End any call and close other apps that use the microphone.',
      };
  }
}

export function describeCalibration(
  calibration: Calibration,
  route: AudioRoute,
): CalibrationDescription {
  const isSpeaker = route.outputKind === 'speaker';
  const setupHint = isSpeaker
    ? 'Turn the volume up and leave the speaker and the microphone uncovered.'
    : 'Take the headphones off, turn the volume up and hold one earpiece against the microphone.';

  switch (calibration.state) {
    case 'ready':
      return {
        icon: isSpeaker ? 'speaker' : 'headphones',
        title: route.name,
        hint: `Riffspool times a short test sound, so that new layers land on the beat. ${setupHint}`,
      };
    case 'measuring':
      return { icon: 'waveform', title: 'Measuring…', hint: 'Keep quiet for a few seconds.' };
    case 'measured':
      return {
        icon: 'success',
        title: `${Math.round(calibration.roundTripMs)} ms round trip`,
        hint: `Saved for ${route.name}. New recordings are shifted to match.`,
      };
    case 'failed': {
      const failure = describeFailure(calibration.reason, setupHint);
      return { ...failure, hint: `${failure.hint} Nothing was changed.` };
    }
  }
}
