import { z } from 'zod';
import { MAX_LABEL_LENGTH } from '../../constants/limits';
import { createRequiredTextSchema } from '../../utils/validation';

export const placeSchema = z.object({
  label: createRequiredTextSchema(MAX_LABEL_LENGTH),
  documentId: z.string().nullable(),
});
