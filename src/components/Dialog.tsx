import type { ReactElement } from 'react';

import { DialogCard, type DialogCardProps } from './overlay/DialogCard';
import { Overlay } from './overlay/Overlay';

interface DialogProps extends DialogCardProps {
  isOpen: boolean;
  /** Called for the system's back action. The dialog's own actions do not call it. */
  onClose: () => void;
}

export function Dialog({ isOpen, onClose, ...cardProps }: DialogProps): ReactElement {
  return (
    <Overlay isOpen={isOpen} label={cardProps.title} onRequestClose={onClose}>
      <DialogCard {...cardProps} />
    </Overlay>
  );
}
