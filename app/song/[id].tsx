import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditorScreen } from '@/screens/editor/EditorScreen';

export default function SongRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditorScreen key={id} songId={id} />;
}
