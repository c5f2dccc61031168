import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <AppText role="alert" variant="footnote" color="recordText">
      {message}
    </AppText>
  );
}
