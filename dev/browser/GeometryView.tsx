import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GeometryViewProps } from '../../src/platform/views';
import { DISPLAYS } from '../shared/displays';
import { emulateFontScale } from './emulateFontScale';
import { hasSimulatedDisplay } from './launchOptions';
import { appearance, conditions, useObservableState } from './previewState';
import { SystemBars } from './SystemBars';

const PLAIN_WINDOW = { insets: { top: 0, right: 0, bottom: 0, left: 0 }, fold: null };

export function GeometryView({ children }: GeometryViewProps) {
  const display = DISPLAYS[useObservableState(appearance).display];
  const { fontScale } = useObservableState(conditions);
  const { insets, fold } = hasSimulatedDisplay ? display : PLAIN_WINDOW;

  useLayoutEffect(() => (fontScale === 1 ? undefined : emulateFontScale(fontScale)), [fontScale]);

  return (
    <View style={styles.window}>
      {children({ insets, fold, fontScale })}
      {hasSimulatedDisplay && <SystemBars display={display} />}
    </View>
  );
}

const styles = StyleSheet.create({ window: { flex: 1 } });
