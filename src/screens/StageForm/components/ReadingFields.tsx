import { useController } from 'react-hook-form';

import { Card, Field, FormTextField, SectionTitle, SegmentedControl } from '../../../components/ui';
import { formatNumber } from '../../../domain/format';
import { HANDOVER_LABELS } from '../../../domain/labels';
import { getSlot } from '../../../domain/slots';
import { HANDOVER_METHODS, type RentalRecord, type StageKind } from '../../../domain/types';
import type { StageForm } from '../useStageFormScreen';

const UNIT_OPTIONS = [
  { value: 'km', label: 'Kilometres' },
  { value: 'miles', label: 'Miles' },
] as const;

const HANDOVER_OPTIONS = HANDOVER_METHODS.map((value) => ({
  value,
  label: HANDOVER_LABELS[value],
}));

interface ReadingFieldsProps {
  form: StageForm;
  record: RentalRecord;
  stageKind: StageKind;
}

export function ReadingFields({ form: { control }, record, stageKind }: ReadingFieldsProps) {
  const { field: unitField } = useController({ control, name: 'odometerUnit' });
  const { field: handoverField } = useController({ control, name: 'handoverMethod' });
  const describePickupValue = (value: number | null, suffix: string) =>
    stageKind === 'return' && value !== null
      ? `At pickup: ${formatNumber(value)}${suffix}`
      : undefined;
  const { pickup } = record.stages;

  return (
    <>
      <SectionTitle title="Readings (optional)" />
      <Card>
        <FormTextField
          control={control}
          name="odometerReading"
          label="Odometer"
          inputMode="numeric"
          hint={describePickupValue(pickup.odometerReading, ` ${unitField.value}`)}
        />
        <SegmentedControl
          label="Odometer unit, for pickup and return"
          options={UNIT_OPTIONS}
          value={unitField.value}
          onChange={unitField.onChange}
        />
        <FormTextField
          control={control}
          name="energyLevelPercent"
          label={`${getSlot('energy_level', record.rental.powerType).label} (%)`}
          placeholder="100 is full, 50 is half"
          inputMode="numeric"
          hint={describePickupValue(pickup.energyLevelPercent, '%')}
        />
        {stageKind === 'return' && (
          <Field label="How you returned the car">
            <SegmentedControl
              label="How you returned the car"
              options={HANDOVER_OPTIONS}
              value={handoverField.value}
              // Pressing the selected method again clears this optional value.
              onChange={(value) =>
                handoverField.onChange(value === handoverField.value ? null : value)
              }
            />
          </Field>
        )}
      </Card>
    </>
  );
}
