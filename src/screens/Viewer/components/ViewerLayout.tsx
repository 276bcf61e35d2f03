import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useDisplayLayout } from '../../../components/layout';
import { useStyles } from '../styles';

type ViewerLayoutProps = Record<'titleBar' | 'photo' | 'details' | 'actions', ReactNode>;

/** The photo above or beside its details. A hinge falls between the two. */
export function ViewerLayout({ titleBar, photo, details, actions }: ViewerLayoutProps) {
  const styles = useStyles();
  const { fold, insets, isLandscape, isWide } = useDisplayLayout();
  const isSideBySide = fold ? fold.posture === 'book' : isLandscape;
  const foldedPhotoPane =
    fold &&
    (isSideBySide
      ? { width: fold.start - insets.left, marginRight: fold.size }
      : { height: fold.start, marginBottom: fold.size });
  const unfoldedPanel = isSideBySide
    ? styles.sidePanel
    : [styles.bottomPanel, isWide && styles.wideBottomPanel];

  return (
    <View
      style={[
        styles.screen,
        isSideBySide && styles.sideBySide,
        { paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View
        style={[
          foldedPhotoPane ?? styles.fill,
          { paddingTop: insets.top },
          isSideBySide && { paddingBottom: insets.bottom },
        ]}
      >
        {titleBar}
        {photo}
      </View>
      <View
        style={[
          styles.panel,
          fold ? styles.fill : unfoldedPanel,
          { paddingBottom: insets.bottom },
          isSideBySide && { paddingTop: insets.top },
        ]}
      >
        <ScrollView tabIndex={0} contentContainerStyle={styles.details}>
          {details}
        </ScrollView>
        {actions}
      </View>
    </View>
  );
}
