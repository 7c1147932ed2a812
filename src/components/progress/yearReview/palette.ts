/** The shared image has the same colours in every theme. */
export const REVIEW_COLORS = {
  background: ['#071A2B', '#0B1030', '#26104A'],
  textPrimary: '#FFFFFF',
  textSecondary: '#B4BEDC',
  accent: '#22D3EE',
  panel: '#FFFFFF12',
} as const;

/** One colour for each statistic that fits on the card. */
export const STAT_COLORS = ['#FDBA74', '#F9A8D4', '#C4B5FD', '#FDE047', '#86EFAC', '#67E8F9'];

/** Clockwise from the top of the ring. */
export const RING_COLORS = [
  '#22D3EE',
  '#38BDF8',
  '#60A5FA',
  '#818CF8',
  '#A78BFA',
  '#D17BFA',
  '#F472B6',
  '#FB7185',
  '#FB923C',
  '#FBBF24',
  '#A3E635',
  '#34D399',
];
