import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { PillGroup } from '@/components/PillGroup';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import type { NewSongValues } from '@/song/createSong';
import { DEFAULT_TEMPO_BPM, TIME_SIGNATURES, type TimeSignature } from '@/song/model';
import { newSongSchema } from '@/song/validation';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectDefaultSongName } from '@/store/library/librarySelectors';
import { createNewSong } from '@/store/library/songThunks';
import { SPACING } from '@/theme/tokens';

import { useIsWindowLow } from '../layout/useIsWindowLow';
import { navigateToSong } from './navigateToSong';
import { TempoField } from './TempoField';

const TIME_SIGNATURE_OPTIONS = TIME_SIGNATURES.map((value) => ({ value, label: value }));

interface NewSongSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function NewSongSheet({ isOpen, onClose }: NewSongSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  // Outlives the form, so that a sheet that was dismissed by accident reopens with the name.
  const [typedName, setTypedName] = useState('');

  const handleCreate = (values: NewSongValues): void => {
    onClose();
    setTypedName('');
    navigateToSong(dispatch(createNewSong(values)));
  };

  return (
    <Sheet isOpen={isOpen} title="New Song" onClose={onClose}>
      <NewSongForm typedName={typedName} onNameChange={setTypedName} onCreate={handleCreate} />
    </Sheet>
  );
}

interface NewSongFormProps {
  typedName: string;
  onNameChange: (name: string) => void;
  onCreate: (values: NewSongValues) => void;
}

function NewSongForm({ typedName, onNameChange, onCreate }: NewSongFormProps): ReactElement {
  const defaultName = useAppSelector(selectDefaultSongName);
  const isWindowLow = useIsWindowLow();
  const [name, setName] = useState(typedName || defaultName);
  const [tempoText, setTempoText] = useState(String(DEFAULT_TEMPO_BPM));
  const [timeSignature, setTimeSignature] = useState<TimeSignature>('4/4');

  const result = newSongSchema.safeParse({ name, tempoBpm: Number(tempoText), timeSignature });
  const getError = (field: keyof NewSongValues): string | undefined =>
    result.error?.issues.find((issue) => issue.path[0] === field)?.message;

  return (
    <>
      <TextField
        label="Name"
        value={name}
        error={getError('name')}
        autoCapitalize="words"
        selectTextOnFocus
        onChangeText={(newName) => {
          setName(newName);
          onNameChange(newName);
        }}
      />
      <TempoField
        text={tempoText}
        error={getError('tempoBpm')}
        hasSlider={!isWindowLow}
        onChangeText={setTempoText}
      />
      <View style={[styles.footer, isWindowLow && styles.footerRow]}>
        <View style={isWindowLow && styles.footerColumn}>
          <PillGroup
            label="Time signature"
            options={TIME_SIGNATURE_OPTIONS}
            value={timeSignature}
            onChange={setTimeSignature}
          />
        </View>
        <Button
          label="Create"
          disabled={!result.success}
          onPress={() => result.success && onCreate(result.data)}
          style={isWindowLow && styles.footerColumn}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.xl },
  footerRow: { flexDirection: 'row', alignItems: 'flex-end' },
  footerColumn: { flex: 1 },
});
