import { measureDocumentStyle } from './documentStyle';
import { assignRoles } from './paragraphRoles';
import { buildParagraphs } from './paragraphs';
import { createPassageDrafts } from './passageDrafts';
import { removeRunningLines } from './runningLines';
import { SectionBuilder } from './sections';

/**
 * Turns the Pages of the PDF text extractor into PassageDrafts. docs/import.md describes the steps.
 * `yieldIfDue` comes from createTimeSlicer.
 */
export async function splitIntoPassages(pages, yieldIfDue) {
  const bodyPages = await removeRunningLines(pages, yieldIfDue);
  const style = await measureDocumentStyle(bodyPages, yieldIfDue);
  const paragraphs = await buildParagraphs(bodyPages, style, yieldIfDue);
  const elements = await assignRoles(paragraphs, style, yieldIfDue);
  const builder = new SectionBuilder(style);
  for (const [index, element] of elements.entries()) {
    builder.addElement(element, elements[index + 1]);
    await yieldIfDue();
  }
  const passages = [];
  for (const section of builder.sections) {
    passages.push(...createPassageDrafts(section));
    await yieldIfDue();
  }
  return passages;
}
