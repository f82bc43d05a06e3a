import type { BlockVariant } from '@/src/types/card';
import type { Quantity } from '@/src/utils/formatMetrics';

import {
  ALIGN_FRACTIONS,
  BLOCK_PADDING,
  getAlignedX,
  LABEL_STYLE,
  type BlockDrawing,
  type BlockOptions,
  type TextLine,
} from './blockDrawing';
import { getCapHeight, measureText, type CardTextStyle } from './textMetrics';

type QuantityStyle = {
  value: CardTextStyle;
  unit: CardTextStyle;
  unitGap: number;
  /** The label sits above the value, except in the 'row' variant. */
  label: (CardTextStyle & { gap: number }) | null;
  paddingX: number;
  paddingY: number;
};

const QUANTITY_STYLES: Record<BlockVariant, QuantityStyle> = {
  standard: {
    value: { font: 'heading', fontSize: 35 },
    unit: { font: 'bodyStrong', fontSize: 11.5 },
    unitGap: 3,
    label: { ...LABEL_STYLE, gap: 8 },
    paddingX: BLOCK_PADDING,
    paddingY: 9,
  },
  hero: {
    value: { font: 'heading', fontSize: 132 },
    unit: { font: 'heading', fontSize: 40 },
    unitGap: 5,
    label: null,
    // The side bearing of a large numeral supplies the rest of the padding.
    paddingX: 5,
    paddingY: 10,
  },
  compact: {
    value: { font: 'heading', fontSize: 24 },
    unit: { font: 'bodyStrong', fontSize: 9.5 },
    unitGap: 2.5,
    label: null,
    paddingX: BLOCK_PADDING,
    paddingY: 5,
  },
  row: {
    value: { font: 'heading', fontSize: 24 },
    unit: { font: 'bodyStrong', fontSize: 9.5 },
    unitGap: 2.5,
    label: { ...LABEL_STYLE, gap: 12 },
    paddingX: 10,
    paddingY: 7,
  },
};

/** Added above and below the text of a panel, in em of its value. */
const PANEL_PADDING = 0.1;

function measureQuantity({ value, unit }: Quantity, style: QuantityStyle): number {
  const unitWidth = unit ? style.unitGap + measureText(unit, style.unit) : 0;
  return measureText(value, style.value) + unitWidth;
}

function createQuantityLines(
  { value, unit }: Quantity,
  style: QuantityStyle,
  x: number,
  baseline: number,
): TextLine[] {
  const unitX = x + measureText(value, style.value) + style.unitGap;
  const lines: TextLine[] = [
    { ...style.value, text: value, x, baseline, align: 'left' },
    { ...style.unit, text: unit, x: unitX, baseline, align: 'left' },
  ];
  return lines.filter(({ text }) => text !== '');
}

/** The label is at the left edge and the value at the right edge, as in a table. */
function drawRow(label: string, quantity: Quantity, { minWidth }: BlockOptions): BlockDrawing {
  const style = QUANTITY_STYLES.row;
  const { paddingX, paddingY } = style;
  const quantityWidth = measureQuantity(quantity, style);
  const labelWidth = measureText(label, LABEL_STYLE) + (style.label?.gap ?? 0);
  const width = Math.max(minWidth, labelWidth + quantityWidth + 2 * paddingX);
  const height = getCapHeight(style.value) + 2 * paddingY;
  const labelBaseline = (height + getCapHeight(LABEL_STYLE)) / 2;
  return {
    size: { width, height },
    hasBox: true,
    lines: [
      { ...LABEL_STYLE, text: label, x: paddingX, baseline: labelBaseline, align: 'left' },
      ...createQuantityLines(quantity, style, width - paddingX - quantityWidth, height - paddingY),
    ],
    shapes: [],
  };
}

export function drawQuantity(
  name: string,
  quantity: Quantity,
  variant: BlockVariant,
  options: BlockOptions,
): BlockDrawing {
  const label = name.toUpperCase();
  if (variant === 'row') return drawRow(label, quantity, options);

  const { align, minWidth, isPanel } = options;
  const style = QUANTITY_STYLES[variant];
  const { paddingX } = style;
  const paddingY = style.paddingY + (isPanel ? PANEL_PADDING * style.value.fontSize : 0);
  const quantityWidth = measureQuantity(quantity, style);
  const labelWidth = style.label ? measureText(label, style.label) : 0;
  const width = Math.max(minWidth, Math.max(labelWidth, quantityWidth) + 2 * paddingX);
  const x = getAlignedX(align, width, paddingX);
  const labelBaseline = paddingY + (style.label ? getCapHeight(style.label) : 0);
  const baseline = labelBaseline + (style.label?.gap ?? 0) + getCapHeight(style.value);
  const quantityX = x - ALIGN_FRACTIONS[align] * quantityWidth;
  return {
    size: { width, height: baseline + paddingY },
    hasBox: true,
    lines: [
      ...(style.label ? [{ ...LABEL_STYLE, text: label, x, baseline: labelBaseline, align }] : []),
      ...createQuantityLines(quantity, style, quantityX, baseline),
    ],
    shapes: [],
  };
}
