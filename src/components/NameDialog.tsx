import { type ReactElement, useState } from 'react';

import { nameSchema } from '@/song/validation';

import { DialogCard } from './overlay/DialogCard';
import { Overlay } from './overlay/Overlay';
import { TextField } from './TextField';

interface NameDialogProps {
  isOpen: boolean;
  title: string;
  initialName: string;
  /** Receives a name that satisfies `nameSchema`; `onClose` follows. */
  onSubmit: (name: string) => void;
  onClose: () => void;
}

export function NameDialog({ isOpen, ...formProps }: NameDialogProps): ReactElement {
  return (
    <Overlay isOpen={isOpen} label={formProps.title} onRequestClose={formProps.onClose}>
      <NameForm {...formProps} />
    </Overlay>
  );
}

function NameForm({
  title,
  initialName,
  onSubmit,
  onClose,
}: Omit<NameDialogProps, 'isOpen'>): ReactElement {
  const [name, setName] = useState(initialName);
  const result = nameSchema.safeParse(name);

  const submitName = (): void => {
    if (!result.success) return;
    onSubmit(result.data);
    onClose();
  };

  return (
    <DialogCard
      title={title}
      actions={[
        { label: 'Cancel', onPress: onClose },
        { label: 'Save', variant: 'primary', disabled: !result.success, onPress: submitName },
      ]}
    >
      <TextField
        label="Name"
        value={name}
        error={result.error?.issues[0].message}
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
    </DialogCard>
  );
}
