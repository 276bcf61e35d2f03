import type { ReactNode } from 'react';

import { Card, FormTextField, SectionTitle } from '../../../components/ui';
import type { RentalForm } from '../useRentalFormScreen';

interface BookingFieldsProps {
  form: RentalForm;
  /** The planned return field. */
  children: ReactNode;
}

export function BookingFields({ form: { control, setFocus }, children }: BookingFieldsProps) {
  const getNextFieldProps = (nextName: Parameters<typeof setFocus>[0]) =>
    ({
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(nextName),
    }) as const;

  return (
    <>
      <SectionTitle title="The booking" />
      <Card>
        <FormTextField
          control={control}
          name="company"
          label="Rental company"
          autoCapitalize="words"
          {...getNextFieldProps('pickupPlace')}
        />
        <FormTextField
          control={control}
          name="pickupPlace"
          label="Pickup place"
          autoCapitalize="words"
          {...getNextFieldProps('agreementNumber')}
        />
        {children}
        <FormTextField
          control={control}
          name="agreementNumber"
          label="Agreement number"
          hint="Claims quote this number, and you can search by it."
          autoCapitalize="characters"
          autoCorrect={false}
          {...getNextFieldProps('renterName')}
        />
        <FormTextField
          control={control}
          name="renterName"
          label="Your name"
          hint="Printed on the report."
          autoCapitalize="words"
          autoComplete="name"
          enterKeyHint="done"
        />
      </Card>
    </>
  );
}
