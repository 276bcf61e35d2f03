import { ScrollView, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../../design-system';
import type { CaptureLayout } from '../captureLayout';
import type { Capture } from '../useCaptureScreen';
import { CaptureHeader } from './CaptureHeader';
import { Checklist } from './Checklist';
import { Instruction } from './Instruction';
import { ShotStrip } from './ShotStrip';
import { ShutterBar } from './ShutterBar';

/** Everything beside or below the viewfinder. */
export function ControlPanel({ capture, layout }: { capture: Capture; layout: CaptureLayout }) {
  return (
    <View style={layout.panelStyle}>
      <View style={[styles.content, layout.isHeaderInPanel && styles.fill]}>
        {layout.isHeaderInPanel && (
          <>
            <CaptureHeader capture={capture} />
            <ScrollView
              tabIndex={0}
              stickyHeaderIndices={layout.hasInlineChecklist ? [0] : undefined}
              style={styles.fill}
              contentContainerStyle={styles.scrollContent}
            >
              <Instruction capture={capture} />
              {layout.hasInlineChecklist && <Checklist capture={capture} />}
            </ScrollView>
          </>
        )}
        {layout.hasShotStrip && (
          <ShotStrip capture={capture} hasChecklistButton={!layout.isCompact} />
        )}
        <ShutterBar capture={capture} isCompact={layout.isCompact} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  fill: { flex: 1 },
  scrollContent: { gap: spacing.md, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
