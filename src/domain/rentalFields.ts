import { z } from 'zod';

import { MAX_PLATE_LENGTH, MAX_RENTAL_FIELD_LENGTH, MAX_VEHICLE_LABEL_LENGTH } from './limits';
import { defineNullableText, defineText } from './textFields';
import { POWER_TYPES, type Rental } from './types';

const optionalTextSchema = defineNullableText(MAX_RENTAL_FIELD_LENGTH).default(null);

/** Accepts the form's values and also its own output. */
export const rentalFieldsSchema = z.object({
  vehicleLabel: defineText(MAX_VEHICLE_LABEL_LENGTH).min(1, 'Enter a name for the car.'),
  plate: defineNullableText(MAX_PLATE_LENGTH).default(null),
  company: optionalTextSchema,
  pickupPlace: optionalTextSchema,
  agreementNumber: optionalTextSchema,
  renterName: optionalTextSchema,
  plannedReturn: z
    .string()
    .nullable()
    .transform((date) => date || null)
    .pipe(z.iso.date('Choose a valid date.').nullable())
    .default(null),
  powerType: z.enum(POWER_TYPES).default('fuel'),
});

export type RentalFieldsInput = z.input<typeof rentalFieldsSchema>;
export type RentalFields = z.output<typeof rentalFieldsSchema>;

/** The form's initial values: those of `rental`, or blank ones for a new rental. */
export function toRentalFormValues(rental?: Rental) {
  return {
    vehicleLabel: rental?.vehicleLabel ?? '',
    plate: rental?.plate ?? '',
    company: rental?.company ?? '',
    pickupPlace: rental?.pickupPlace ?? '',
    agreementNumber: rental?.agreementNumber ?? '',
    renterName: rental?.renterName ?? '',
    plannedReturn: rental?.plannedReturn ?? null,
    powerType: rental?.powerType ?? 'fuel',
  } satisfies RentalFieldsInput;
}
