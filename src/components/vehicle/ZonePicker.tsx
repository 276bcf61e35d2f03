import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes } from '../../design-system';
import { useDisplayLayout } from '../layout/useDisplayLayout';
import { useMeasuredSize } from '../layout/useMeasuredSize';
import { SegmentedControl, Stack, Text } from '../ui';
import { getSheetLayout } from '../ui/sheetLayout';
import { MarkLegend } from './MarkLegend';
import { VehicleDiagram } from './VehicleDiagram';
import { ZoneList, type ZoneListProps } from './ZoneList';

const VIEW_OPTIONS = [
  { value: 'diagram', label: 'Diagram', icon: 'car-outline' },
  { value: 'list', label: 'List', icon: 'list-outline' },
] as const;

/** Leaves room for a sheet's header, so that the whole diagram can be in view at once. */
const MAX_DIAGRAM_HEIGHT_SHARE = 0.7;

const MIN_SIDE_BY_SIDE_WIDTH = 540;
const SIDE_PANEL_WIDTH = 240;

/** A dialog's title row and its bottom padding. */
const SHEET_CHROME_HEIGHT = 80;

type PickerView = (typeof VIEW_OPTIONS)[number]['value'];

/** Chooses a zone on the diagram or from a list. Its parent provides the scrolling. */
export function ZonePicker({ marks, selectedZone, onSelect }: ZoneListProps) {
  const [view, setView] = useState<PickerView>('diagram');
  const display = useDisplayLayout();
  const { size, onLayout } = useMeasuredSize();
  const sheetLayout = getSheetLayout(display);
  const isSideBySide =
    sheetLayout.footerPosition === 'side' && size.width >= MIN_SIDE_BY_SIDE_WIDTH;
  const maxHeight = sheetLayout.maxHeight - (isSideBySide ? SHEET_CHROME_HEIGHT : 0);
  const legend = view === 'diagram' && (
    <>
      <MarkLegend origins={marks.map(({ origin }) => origin)} />
      <Text variant="caption" color="textSecondary" isCentered>
        Left and right are as you sit in the car, facing forward.
      </Text>
    </>
  );

  return (
    <Stack gap="md" onLayout={onLayout} style={isSideBySide && styles.sideBySide}>
      <Stack gap="md" style={isSideBySide && styles.sidePanel}>
        <SegmentedControl<PickerView>
          label="Choose from"
          options={VIEW_OPTIONS}
          value={view}
          onChange={setView}
        />
        {isSideBySide && legend}
      </Stack>
      <Stack isFlexible={isSideBySide}>
        {view === 'list' ? (
          <ZoneList marks={marks} selectedZone={selectedZone} onSelect={onSelect} />
        ) : (
          <View
            style={[
              styles.diagram,
              { maxHeight: Math.min(maxHeight, display.height * MAX_DIAGRAM_HEIGHT_SHARE) },
            ]}
          >
            <VehicleDiagram
              marks={marks}
              orientation={display.isLandscape ? 'horizontal' : 'vertical'}
              selectedZone={selectedZone}
              onZonePress={onSelect}
            />
          </View>
        )}
      </Stack>
      {!isSideBySide && legend}
    </Stack>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row-reverse' },
  sidePanel: { width: SIDE_PANEL_WIDTH },
  diagram: { width: '100%', maxWidth: sizes.maxDialogWidth, alignSelf: 'center' },
});
