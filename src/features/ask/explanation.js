import { z } from 'zod';

export const EXPLANATION_TIMEOUT_MS = 45000;

const textSchema = z.string().trim().min(1);
const statementSchema = z.object({ text: textSchema, passageNumbers: z.array(z.number()) });
const nextStepSchema = z.object({
  condition: textSchema,
  action: textSchema,
  passageNumbers: z.array(z.number()),
});

function keepCitedItems(items, itemSchema, passageCount) {
  const isPassageNumber = (number) => Number.isInteger(number) && number >= 1 && number <= passageCount;
  return items.flatMap((item) => {
    const { data } = itemSchema.safeParse(item);
    const passageNumbers = [...new Set(data?.passageNumbers)].filter(isPassageNumber);
    return passageNumbers.length > 0 ? [{ ...data, passageNumbers }] : [];
  });
}

/** Returns the model's explanation without the items that cite none of the passages, or null if none is left. */
export async function explainPassages(localModel, { passages, question, language }) {
  const reply = await localModel.explain(passages, question, language);
  const statements = keepCitedItems(reply.statements, statementSchema, passages.length);
  const nextSteps = keepCitedItems(reply.nextSteps, nextStepSchema, passages.length);
  return statements.length + nextSteps.length > 0 ? { statements, nextSteps } : null;
}
