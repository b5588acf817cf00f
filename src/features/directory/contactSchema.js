import { z } from 'zod';
import { MAX_LABEL_LENGTH, MAX_NOTE_LENGTH } from '../../constants/limits';
import { createRequiredTextSchema, createTextSchema } from '../../utils/validation';

// E.164 allows 15 digits.
const PHONE_PATTERN = /^\+?\d{3,15}$/;
const PHONE_SEPARATOR_PATTERN = /[\s()\p{Pd}−]/gu;
const MAX_EMAIL_LENGTH = 254;

// Text copied from a phone's contacts carries invisible direction marks, and a Chinese keyboard types
// full-width characters.
const normalizeInput = (text) =>
  text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();

const phoneSchema = z
  .string()
  .transform((text) => normalizeInput(text).replace(PHONE_SEPARATOR_PATTERN, ''))
  .refine((phone) => phone === '' || PHONE_PATTERN.test(phone), 'directory.validation.phone');

const isEmail = (text) => text.length <= MAX_EMAIL_LENGTH && z.regexes.email.test(text);

const emailSchema = z
  .string()
  .transform((text) => normalizeInput(text).replaceAll('。', '.'))
  .refine((email) => email === '' || isEmail(email), 'directory.validation.email');

export const contactSchema = z.object({
  name: createRequiredTextSchema(MAX_LABEL_LENGTH),
  role: createTextSchema(MAX_LABEL_LENGTH),
  phone: phoneSchema,
  email: emailSchema,
  notes: createTextSchema(MAX_NOTE_LENGTH),
});
