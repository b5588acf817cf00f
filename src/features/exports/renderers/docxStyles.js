import { redlineColors } from '../../../constants/redline';
import { colors } from '../../../constants/theme';

/** The format measures lengths in twips, and font sizes in half-points. */
export const TWIPS_PER_POINT = 20;
export const PAGE = {
  size: { width: 11906, height: 16838 },
  margin: { top: 1000, bottom: 1000, left: 960, right: 960 },
};
export const TEXT_WIDTH = PAGE.size.width - PAGE.margin.left - PAGE.margin.right;
export const DETAIL_LABEL_WIDTH = 1520;
export const QUOTATION_INDENT = 200;

const CHINESE_FONTS = { 'zh-Hans': 'Microsoft YaHei', 'zh-Hant': 'Microsoft JhengHei' };
const LANGUAGE_TAGS = { 'zh-Hans': 'zh-CN', 'zh-Hant': 'zh-HK' };

export const toDocxColour = (hexColour) => hexColour.slice(1);

export const createBorder = (hexColour, size, space) => ({
  style: 'single',
  color: toDocxColour(hexColour),
  size,
  space,
});

export const createShading = (hexColour) => ({ type: 'clear', color: 'auto', fill: toDocxColour(hexColour) });

const createRunStyle = (size, hexColour, isBold = false) => ({
  size,
  color: toDocxColour(hexColour),
  bold: isBold,
});

const createHeadingStyle = (size, before, after, paragraph) => ({
  run: createRunStyle(size, colors.text, true),
  paragraph: { keepNext: true, spacing: { before, after }, ...paragraph },
});

const createRedlineStyle = (type, decoration) => ({
  id: type,
  name: type,
  run: {
    color: toDocxColour(redlineColors[type].text),
    shading: createShading(redlineColors[type].background),
    ...decoration,
  },
});

/** Named styles, so that the recipient can restyle the document and use its outline. */
export function createDocumentStyles(language) {
  // An English report can quote Hong Kong's Chinese.
  const script = language === 'zh-Hans' ? 'zh-Hans' : 'zh-Hant';
  const secondaryRun = createRunStyle(17, colors.textSecondary);
  return {
    default: {
      document: {
        run: {
          ...createRunStyle(20, colors.text),
          font: { ascii: 'Arial', hAnsi: 'Arial', cs: 'Arial', eastAsia: CHINESE_FONTS[script] },
          language: { value: 'en-GB', eastAsia: LANGUAGE_TAGS[script] },
        },
      },
      title: createHeadingStyle(44, 360, 120),
      heading1: createHeadingStyle(28, 440, 0, {
        outlineLevel: 0,
        border: { bottom: createBorder(colors.borderStrong, 6, 4) },
      }),
      heading2: createHeadingStyle(22, 280, 80, { outlineLevel: 1 }),
      heading3: createHeadingStyle(18, 180, 0, { outlineLevel: 2 }),
    },
    paragraphStyles: [
      { id: 'Secondary', name: 'Secondary', run: secondaryRun },
      {
        id: 'Detail',
        name: 'Detail',
        run: secondaryRun,
        paragraph: {
          keepNext: true,
          spacing: { after: 30 },
          indent: { left: DETAIL_LABEL_WIDTH, hanging: DETAIL_LABEL_WIDTH },
        },
      },
      { id: 'Quotation', name: 'Quotation', paragraph: { spacing: { before: 90, line: 288 } } },
      {
        id: 'Figures',
        name: 'Figures',
        run: { size: 14 },
        paragraph: { alignment: 'right', spacing: { before: 40, after: 40 } },
      },
    ],
    characterStyles: [
      createRedlineStyle('added', { underline: {} }),
      createRedlineStyle('removed', { strike: true }),
    ],
  };
}
