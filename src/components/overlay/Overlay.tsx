import { Portal } from '@gorhom/portal';
import {
  memo,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useId,
  useRef,
  useState,
} from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useServices } from '@/services/ServicesContext';
import { useTheme } from '@/theme/ThemeContext';
import { DURATION_MS } from '@/theme/tokens';

import { useAnnouncement } from '../useAnnouncement';
import { useBackButton } from '../useBackButton';
import { OpenOverlayIdsContext, UpdateOpenOverlayIdsContext } from './OverlayHost';
import { IsOverlayOpenContext, useOpenProgress } from './useOpenProgress';

interface OverlayProps {
  isOpen: boolean;
  /** The accessible name of the dialog. */
  label: string;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onRequestClose?: () => void;
  onScrimPress?: () => void;
  children: ReactNode;
}

/** A modal layer over the whole app. Each opening mounts `children` anew. */
export function Overlay(props: OverlayProps): ReactElement | null {
  const { isOpen } = props;
  const id = useId();
  const [phase, setPhase] = useState<'closed' | 'open' | 'closing'>('closed');
  const [openingCount, setOpeningCount] = useState(0);

  if (isOpen && phase !== 'open') {
    setPhase('open');
    setOpeningCount(openingCount + 1);
  }
  if (!isOpen && phase === 'open') setPhase('closing');

  useEffect(() => {
    if (phase !== 'closing') return;
    const timer = setTimeout(() => setPhase('closed'), DURATION_MS.normal);
    return () => clearTimeout(timer);
  }, [phase]);

  if (phase === 'closed') return null;
  const layerId = `${id}-${openingCount}`;
  return (
    <Portal key={layerId} name={layerId}>
      <IsOverlayOpenContext key={layerId} value={isOpen}>
        <OverlayLayer {...props} id={layerId} />
      </IsOverlayOpenContext>
    </Portal>
  );
}

function OverlayLayer({
  id,
  isOpen,
  label,
  onRequestClose,
  onScrimPress,
  children,
}: OverlayProps & { id: string }): ReactElement {
  const { colors } = useTheme();
  const services = useServices();
  const layerRef = useRef<View>(null);
  const updateOpenIds = useContext(UpdateOpenOverlayIdsContext);
  const isTopmost = useContext(OpenOverlayIdsContext).at(-1) === id;
  const openProgress = useOpenProgress();
  const scrimStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));

  useAnnouncement(isOpen ? label : undefined);
  useBackButton(isOpen, () => onRequestClose?.());

  useEffect(() => {
    if (!isOpen) return;
    updateOpenIds((ids) => [...ids, id]);
    return () => updateOpenIds((ids) => ids.filter((openId) => openId !== id));
  }, [id, isOpen, updateOpenIds]);

  // A screen reader cannot focus a sheet that is still off screen.
  useEffect(() => {
    if (!isTopmost) return;
    const timer = setTimeout(() => {
      if (layerRef.current) services.moveScreenReaderFocus(layerRef.current);
    }, DURATION_MS.normal);
    return () => clearTimeout(timer);
  }, [isTopmost, services]);

  return (
    <View
      ref={layerRef}
      role="dialog"
      aria-label={label}
      aria-modal={isTopmost}
      aria-hidden={!isTopmost}
      // Flattening would drop the escape gesture, and reparent and blur an autofocused field.
      collapsable={false}
      onAccessibilityEscape={onRequestClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onScrimPress ?? Keyboard.dismiss}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <FrozenWhileClosing isOpen={isOpen}>{children}</FrozenWhileClosing>
    </View>
  );
}

/** Keeps the last open content during the exit animation, when its data may be gone already. */
const FrozenWhileClosing = memo(
  function FrozenWhileClosing({ children }: { isOpen: boolean; children: ReactNode }): ReactNode {
    return children;
  },
  (_previousProps, nextProps) => !nextProps.isOpen,
);

const styles = StyleSheet.create({ closing: { pointerEvents: 'none' } });
