import { z } from 'zod';
import { resolveInstitution } from './institutionNames';
import { parseIssueDate } from './parseIssueDate';
import { MAX_LABEL_LENGTH } from '../../constants/limits';
import { createRequiredTextSchema } from '../../utils/validation';

export const DOCUMENT_TYPES = ['contract', 'guidance', 'paper', 'ordinance_text', 'other'];

const labelSchema = createRequiredTextSchema(MAX_LABEL_LENGTH);

export const documentTagsSchema = z.object({
  title: labelSchema,
  institution: labelSchema.transform(resolveInstitution),
  docType: z.enum(DOCUMENT_TYPES),
});

/** `issued` is empty where the user gives no date. */
export const versionTagsSchema = z.object({
  versionLabel: labelSchema,
  issued: z
    .string()
    .trim()
    .transform((text) => text && parseIssueDate(text))
    .refine((date) => date !== null, 'imports.invalidDate')
    .default(''),
});

export const tagsSchema = documentTagsSchema.extend(versionTagsSchema.shape);
