/** A4 in PDF points. */
export const PAPER_SIZE_PT = { width: 595, height: 842 } as const;
