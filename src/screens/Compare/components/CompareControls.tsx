import { IconButton, Row, SegmentedControl, Stack } from '../../../components/ui';
import type { CompareMode, CompareState } from '../useCompareScreen';

const MODE_OPTIONS = [
  { value: 'pair', label: 'Pair' },
  { value: 'slider', label: 'Slider' },
] as const;

export function CompareControls({ state }: { state: CompareState }) {
  return (
    <Row>
      <IconButton
        icon="arrow-back"
        label="Previous pair"
        variant="soft"
        isDisabled={state.index === 0}
        onPress={() => state.moveBy(-1)}
      />
      <Stack isFlexible>
        <SegmentedControl<CompareMode>
          label="How to compare"
          options={MODE_OPTIONS}
          value={state.mode}
          onChange={state.setMode}
        />
      </Stack>
      <IconButton
        icon="arrow-forward"
        label="Next pair"
        variant="active"
        isDisabled={state.index === state.comparisons.length - 1}
        onPress={() => state.moveBy(1)}
      />
    </Row>
  );
}
