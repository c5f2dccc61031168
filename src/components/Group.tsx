import { Children, Fragment, type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { RADIUS, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { IsInSheetContext } from './sheetContext';

interface GroupProps {
  title?: string;
  footer?: string;
  /** Rows; a separator is drawn between each two. */
  children: ReactNode;
}

export function Group({ title, footer, children }: GroupProps): ReactElement {
  const styles = useStyles();
  const isInSheet = useContext(IsInSheetContext);
  const captionStyle = !isInSheet && styles.insetCaption;

  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText role="heading" variant="footnote" color="secondaryText" style={captionStyle}>
          {title}
        </AppText>
      )}
      <View style={[styles.card, isInSheet && styles.sheetCard]}>
        {Children.map(Children.toArray(children), (row, index) => (
          <Fragment>
            {index > 0 && <View style={styles.separator} />}
            {row}
          </Fragment>
        ))}
      </View>
      {footer !== undefined && (
        <AppText variant="footnote" color="secondaryText" style={captionStyle}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: SPACING.sm },
  insetCaption: { paddingHorizontal: SPACING.lg },
  card: { borderRadius: RADIUS.tool, backgroundColor: colors.card, overflow: 'hidden' },
  sheetCard: { backgroundColor: colors.sheetCard },
  separator: {
    height: StyleSheet.hairlineWidth,
    marginLeft: SPACING.lg,
    backgroundColor: colors.separator,
  },
}));
