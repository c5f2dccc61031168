import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';

interface ReadoutProps {
  value: string;
  caption: string;
}

/** The large current value of a sheet's slider or stepper. */
export function Readout({ value, caption }: ReadoutProps): ReactElement {
  return (
    <View accessible aria-live="polite">
      <AppText variant="position" style={styles.text}>
        {value}
      </AppText>
      <AppText variant="footnote" color="secondaryText" style={styles.text}>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ text: { textAlign: 'center' } });
