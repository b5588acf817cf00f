import { z } from 'zod';
import { MAX_LABEL_LENGTH, MAX_NOTE_LENGTH, MAX_PROJECT_NAME_LENGTH } from '../../constants/limits';
import { createRequiredTextSchema } from '../../utils/validation';

export const projectSchema = z.object({ name: createRequiredTextSchema(MAX_PROJECT_NAME_LENGTH) });
export const bookmarkSchema = z.object({ label: createRequiredTextSchema(MAX_LABEL_LENGTH) });
export const noteSchema = z.object({ body: createRequiredTextSchema(MAX_NOTE_LENGTH) });
