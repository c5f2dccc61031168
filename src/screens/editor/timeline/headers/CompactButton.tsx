import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { PRESSED_OPACITY } from '@/theme/tokens';

interface CompactButtonProps {
  label: string;
  /** Makes the button a switch. */
  isOn?: boolean;
  backgroundColor?: string;
  onPress: () => void;
  children: ReactNode;
}

/** A button of the header column, with a touch area of 36 x 32 points. */
export function CompactButton(props: CompactButtonProps): ReactElement {
  const services = useServices();
  const { isOn, backgroundColor } = props;
  return (
    <Pressable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={props.label}
      aria-checked={isOn}
      onPress={() => {
        services.playHaptic('selection');
        props.onPress();
      }}
      style={({ pressed }) => [styles.touchArea, pressed && styles.pressed]}
    >
      <View style={[styles.face, { backgroundColor }]}>{props.children}</View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchArea: { width: 36, height: 32, paddingHorizontal: 2, paddingTop: 4 },
  pressed: { opacity: PRESSED_OPACITY },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 8 },
});
