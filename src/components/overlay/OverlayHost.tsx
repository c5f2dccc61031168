import { PortalProvider } from '@gorhom/portal';
import { createContext, type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

type UpdateOpenOverlayIds = (update: (ids: string[]) => string[]) => void;

/** Ids of the open overlays, the topmost last. */
export const OpenOverlayIdsContext = createContext<string[]>([]);
export const UpdateOpenOverlayIdsContext = createContext<UpdateOpenOverlayIds>(() => {});

/**
 * Draws sheets, menus and dialogs over `children`, which screen readers skip meanwhile.
 * React Native's `Modal` is avoided because iOS cannot present one, or the share sheet, while
 * another is closing.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [openIds, updateOpenIds] = useState<string[]>([]);
  return (
    <UpdateOpenOverlayIdsContext value={updateOpenIds}>
      <OpenOverlayIdsContext value={openIds}>
        <PortalProvider>
          <View aria-hidden={openIds.length > 0} collapsable={false} style={styles.content}>
            {children}
          </View>
        </PortalProvider>
      </OpenOverlayIdsContext>
    </UpdateOpenOverlayIdsContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
