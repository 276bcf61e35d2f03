import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes } from '../../design-system';
import { useDisplayLayout } from '../layout/useDisplayLayout';
import { SegmentedControl, Stack, Text } from '../ui';
import { MarkLegend } from './MarkLegend';
import { VehicleDiagram } from './VehicleDiagram';
import { ZoneList, type ZoneListProps } from './ZoneList';

const VIEW_OPTIONS = [
  { value: 'diagram', label: 'Diagram', icon: 'car-outline' },
  { value: 'list', label: 'List', icon: 'list-outline' },
] as const;

/** Leaves room for a sheet's header, so that the whole diagram can be in view at once. */
const MAX_DIAGRAM_HEIGHT_SHARE = 0.7;

type PickerView = (typeof VIEW_OPTIONS)[number]['value'];

/** Chooses a zone on the diagram or from a list. Its parent provides the scrolling. */
export function ZonePicker({ marks, selectedZone, onSelect }: ZoneListProps) {
  const [view, setView] = useState<PickerView>('diagram');
  const { isLandscape, height } = useDisplayLayout();
  return (
    <Stack gap="md">
      <SegmentedControl<PickerView>
        label="Choose from"
        options={VIEW_OPTIONS}
        value={view}
        onChange={setView}
      />
      {view === 'list' ? (
        <ZoneList marks={marks} selectedZone={selectedZone} onSelect={onSelect} />
      ) : (
        <>
          <View style={[styles.diagram, { maxHeight: height * MAX_DIAGRAM_HEIGHT_SHARE }]}>
            <VehicleDiagram
              marks={marks}
              orientation={isLandscape ? 'horizontal' : 'vertical'}
              selectedZone={selectedZone}
              onZonePress={onSelect}
            />
          </View>
          <MarkLegend origins={marks.map(({ origin }) => origin)} />
          <Text variant="caption" color="textSecondary" isCentered>
            Left and right are as you sit in the car, facing forward.
          </Text>
        </>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  diagram: { width: '100%', maxWidth: sizes.maxDialogWidth, alignSelf: 'center' },
});
