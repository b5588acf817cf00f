import { tones } from './theme';

/** Colour is never the only signal: additions are also underlined, and deletions struck through. */
export const redlineColors = {
  added: { text: '#166534', background: '#DCFCE7' },
  removed: { text: tones.error.text, background: '#FEE2E2' },
};

/** The key of `tones` and the icon of each type of change. */
export const changeStyles = {
  added: { tone: 'success', icon: 'add' },
  removed: { tone: 'error', icon: 'remove' },
  changed: { tone: 'info', icon: 'create-outline' },
  moved: { tone: 'neutral', icon: 'swap-vertical' },
};

/** The types of change that a comparison's summary always counts. */
export const COUNTED_TYPES = ['added', 'removed', 'changed'];
