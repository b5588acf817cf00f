import { fonts } from '../../src/constants/theme';

const SYSTEM_FONT_NAMES = ['PingFangHK-Semibold', 'NotoSansCJKhk-Bold', 'Microsoft JhengHei Bold'];
const CHINESE_RANGE = 'U+2E80-9FFF, U+F900-FAFF, U+FF00-FFEF, U+20000-2FFFF';

/**
 * A device picks a Chinese fallback font of the same weight as Inter. A browser picks a regular one,
 * because each weight of Inter is a family of its own, so the bold families get a bold Chinese face here.
 */
export function registerBoldChineseFonts() {
  const source = SYSTEM_FONT_NAMES.map((name) => `local("${name}")`).join(', ');
  for (const family of [fonts.semibold, fonts.bold]) {
    document.fonts.add(new window.FontFace(family, source, { unicodeRange: CHINESE_RANGE }));
  }
}
