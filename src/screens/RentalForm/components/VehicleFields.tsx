import { useController } from 'react-hook-form';

import { Card, Field, FormTextField, SectionTitle, SegmentedControl } from '../../../components/ui';
import type { RentalForm } from '../useRentalFormScreen';

const POWER_OPTIONS = [
  { value: 'fuel', label: 'Fuel', icon: 'water-outline' },
  { value: 'electric', label: 'Electric', icon: 'flash-outline' },
] as const;

export function VehicleFields({ form: { control, setFocus } }: { form: RentalForm }) {
  const { field: powerField } = useController({ control, name: 'powerType' });
  return (
    <>
      <SectionTitle title="The car" />
      <Card>
        <FormTextField
          control={control}
          name="vehicleLabel"
          label="Vehicle"
          placeholder="For example, blue estate"
          hint="This is all you need to start. The rest is optional."
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('plate')}
        />
        <FormTextField
          control={control}
          name="plate"
          label="Number plate"
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('company')}
        />
        <Field label="Runs on">
          <SegmentedControl
            label="Runs on"
            options={POWER_OPTIONS}
            value={powerField.value ?? null}
            onChange={powerField.onChange}
          />
        </Field>
      </Card>
    </>
  );
}
