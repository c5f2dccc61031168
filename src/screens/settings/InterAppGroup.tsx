import type { ReactElement } from 'react';

import type { InterAppStatus } from '@/audio/device/AudioDevice';
import { Group } from '@/components/Group';
import { Row } from '@/components/Row';
import { useAppSelector } from '@/store/hooks';
import { selectEngineStatus } from '@/store/transport/transportSelectors';

function describeStatus(status: InterAppStatus): { value: string; footer: string } {
  switch (status.state) {
    case 'unavailable':
      return {
        value: 'Unavailable',
        footer: 'This device cannot route audio between apps. You can still import or paste audio.',
      };
    case 'available':
      return {
        value: 'Available',
        footer: 'To record another app, choose it as the input source in Record Setup.',
      };
    case 'connected':
      return {
        value: 'Connected',
        footer:
          status.peerKind === 'host'
            ? `Audio is routed through ${status.peerName}.`
            : `Riffspool is receiving audio from ${status.peerName}.`,
      };
  }
}

export function InterAppGroup(): ReactElement {
  const status = useAppSelector((state) => selectEngineStatus(state).interAppStatus);
  const { value, footer } = describeStatus(status);
  return (
    <Group title="Other apps" footer={footer}>
      <Row icon="apps" title="Inter-app audio" value={value} />
    </Group>
  );
}
