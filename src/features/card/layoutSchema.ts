import * as z from 'zod/mini';

import { blockStyleSchema } from '@/src/features/settings/settingsRecord';
import type { CardBlock, CardLayout, CustomTemplate } from '@/src/types/card';

import { MAX_BLOCK_SCALE, MIN_BLOCK_SCALE } from './blockGeometry';
import { MAX_CAPTION_LENGTH } from './caption';
import { CARD_FORMATS, MAX_CROP_ZOOM } from './cardCrop';
import { EMPTY_LAYOUT } from './cardLayout';
import { CARD_METRICS } from './cardMetrics';

const createRangeSchema = (min: number, max: number) => z.number().check(z.gte(min), z.lte(max));

const fractionSchema = createRangeSchema(0, 1);
const lengthSchema = z.number().check(z.positive());
const rectSchema = z.object({
  x: z.number(),
  y: z.number(),
  width: lengthSchema,
  height: lengthSchema,
});
const dimmingAreaSchema = z.enum(['full', 'bottom', 'left']);

const blockSchema = z.extend(blockStyleSchema, {
  id: z.string(),
  metric: z.enum(CARD_METRICS),
  visible: z.boolean(),
  x: fractionSchema,
  y: fractionSchema,
  scale: createRangeSchema(MIN_BLOCK_SCALE, MAX_BLOCK_SCALE),
  align: z.enum(['left', 'center', 'right']),
  variant: z.optional(z.enum(['standard', 'hero', 'compact', 'row'])),
  minWidth: z.optional(lengthSchema),
  isPanel: z.optional(z.boolean()),
}) satisfies z.ZodMiniType<CardBlock>;

/** Only `blocks` is required, so a record from before the other fields existed still parses. */
export const cardLayoutSchema = z.object({
  blocks: z.array(blockSchema),
  format: z._default(z.enum(CARD_FORMATS), EMPTY_LAYOUT.format),
  crop: z._default(
    z.object({ x: fractionSchema, y: fractionSchema, zoom: createRangeSchema(1, MAX_CROP_ZOOM) }),
    EMPTY_LAYOUT.crop,
  ),
  dimming: z._default(fractionSchema, EMPTY_LAYOUT.dimming),
  dimmingArea: z._default(dimmingAreaSchema, EMPTY_LAYOUT.dimmingArea),
  caption: z._default(z.string().check(z.maxLength(MAX_CAPTION_LENGTH)), EMPTY_LAYOUT.caption),
}) satisfies z.ZodMiniType<CardLayout>;

export const customTemplateSchema = z.object({
  contentArea: rectSchema,
  slots: z.array(z.object({ block: blockSchema, frame: rectSchema })),
  dimming: fractionSchema,
  dimmingArea: dimmingAreaSchema,
}) satisfies z.ZodMiniType<CustomTemplate>;
