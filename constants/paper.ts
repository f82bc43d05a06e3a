import { colors } from './theme';

/** A4 in PDF points. */
export const PAPER_SIZE_PT = { width: 595, height: 842 } as const;

export const paperColors = {
  background: '#FFFFFF',
  surface: '#F3F4EF',
  border: '#E1E3DB',
  text: '#111111',
  textSecondary: '#62655D',
  accent: colors.accentOnPaper,
  accentMuted: '#C5DBA6',
  heartRate: '#DB2F12',
  elevation: '#6449E8',
  warningSurface: '#FFF3DA',
} as const;
