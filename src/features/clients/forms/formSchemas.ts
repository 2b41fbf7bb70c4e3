import { z } from 'zod';
import {
  MAX_CLIENT_NAME_LENGTH,
  MAX_CLIENT_TEXT_LENGTH,
  MAX_PHONE_LENGTH,
  MAX_SERVICE_LENGTH,
} from '../../../../contracts/clients';
import { calendarDateSchema, emailSchema } from '../../../../contracts/common';
import { labeledLineSchema } from '../../../../contracts/lines';
import { getDigits } from '../clientSearch';

const MIN_PHONE_DIGIT_COUNT = 6;

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Keep this to ${maxLength} characters or fewer.`);
}

export const clientFormSchema = z.object({
  name: createTextSchema(MAX_CLIENT_NAME_LENGTH).min(1, 'Enter the client’s name.'),
  phone: createTextSchema(MAX_PHONE_LENGTH).refine(
    phone => phone === '' || getDigits(phone).length >= MIN_PHONE_DIGIT_COUNT,
    'Enter the whole phone number, or leave this empty.',
  ),
  email: z
    .string()
    .trim()
    .pipe(z.union([z.literal(''), emailSchema], 'Enter an email address, like name@example.com.')),
  moveUpWeeks: z.int().nullable(),
});

export const notesFormSchema = z.object({ notes: createTextSchema(MAX_CLIENT_TEXT_LENGTH) });

export const formulaFormSchema = z.object({
  text: createTextSchema(MAX_CLIENT_TEXT_LENGTH).min(1, 'Enter the formula.'),
});

export const visitFormSchema = z.object({
  date: calendarDateSchema,
  service: createTextSchema(MAX_SERVICE_LENGTH).min(1, 'Enter or choose a service.'),
  note: createTextSchema(MAX_CLIENT_TEXT_LENGTH),
  lines: z.array(labeledLineSchema),
});
