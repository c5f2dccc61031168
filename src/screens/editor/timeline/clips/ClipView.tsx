import { memo, type ReactElement } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { useTheme } from '@/theme/ThemeContext';
import { RADIUS } from '@/theme/tokens';

import { formatClipTitle, listClipDetails } from '../descriptions';
import { CLIP_ACTIONS, SELECTED_CLIP_ACTIONS } from './clipAccessibility';
import { getClipColors } from './clipColors';
import type { ClipProps } from './clipProps';
import { ClipTitle } from './ClipTitle';
import { usePeaks } from './usePeaks';

interface ClipViewProps extends ClipProps {
  accessibleName: string;
  /** The title ends here, because an upper layer would cut it in half. */
  exposedEndX: number;
  isSelected: boolean;
  onAction: (clipId: string, actionName: string) => void;
}

/** A clip's body and title. `LaneWaveform` draws its waveform. */
export const ClipView = memo(function ClipView(props: ClipViewProps): ReactElement {
  const { clip, left, top, width, height, layerIndex, isAudible, isSelected } = props;
  const { colors } = useTheme();
  const isMissing = usePeaks(props.file) === 'missing';
  const details = listClipDetails(clip, { layerIndex, isMissing, isAudible });
  const clipColors = getClipColors(colors, props.laneIndex, { isAudible, isMissing });

  return (
    <View
      accessible
      role="checkbox"
      aria-label={props.accessibleName}
      aria-checked={isSelected}
      accessibilityHint={details.join(', ')}
      accessibilityActions={isSelected ? SELECTED_CLIP_ACTIONS : CLIP_ACTIONS}
      // VoiceOver reports a double tap here instead of as the `activate` action.
      onAccessibilityTap={() => props.onAction(clip.id, 'activate')}
      onAccessibilityAction={({ nativeEvent }: AccessibilityActionEvent) =>
        props.onAction(clip.id, nativeEvent.actionName)
      }
      style={[
        styles.clip,
        { left, top, width, height },
        layerIndex > 0
          ? { backgroundColor: clipColors.opaqueBody, outlineColor: clipColors.stroke }
          : { backgroundColor: clipColors.body, outlineColor: clipColors.edge },
      ]}
    >
      {isMissing && (
        <View style={[styles.missing, { borderColor: colors.record }]}>
          <Icon name="warning" size={18} color={colors.recordText} />
        </View>
      )}
      <ClipTitle
        title={formatClipTitle(props.trackName, details)}
        color={clipColors.title}
        left={left}
        width={props.exposedEndX - left}
        pointsPerBeat={props.pointsPerBeat}
        viewport={props.viewport}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  // Unlike a border, an outline does not shift the title.
  clip: {
    position: 'absolute',
    borderRadius: RADIUS.clip,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineOffset: -1,
  },
  missing: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 10,
    borderRadius: RADIUS.clip,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
});
