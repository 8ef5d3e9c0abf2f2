import type { FontFiles } from '../services/fileService';

/** The app's light palette. Lengths are in points. */
export const PRINT_COLORS = {
  text: '#14162B',
  secondary: '#5C617A',
  accent: '#4438D6',
  fill: '#F4F5F9',
  rule: '#E1E3EC',
};

export interface PrintStyle {
  font: keyof FontFiles;
  size: number;
  color: string;
}

export const PRINT_STYLES = {
  title: { font: 'semibold', size: 24, color: PRINT_COLORS.text },
  figure: { font: 'semibold', size: 14, color: PRINT_COLORS.text },
  subject: { font: 'semibold', size: 12, color: PRINT_COLORS.accent },
  heading: { font: 'semibold', size: 11.5, color: PRINT_COLORS.text },
  columnTitle: { font: 'semibold', size: 8, color: PRINT_COLORS.secondary },
  cell: { font: 'regular', size: 9.5, color: PRINT_COLORS.text },
  total: { font: 'semibold', size: 9.5, color: PRINT_COLORS.text },
  caption: { font: 'regular', size: 8, color: PRINT_COLORS.secondary },
} satisfies Record<string, PrintStyle>;

export const PAGE_MARGIN = 42;

/** The bottom of each page that holds only its footer. */
export const FOOTER_HEIGHT = 56;
