import type { Quantity } from '@/src/utils/formatMetrics';

import type { RouteShape, Series } from './analysis';
import type { Rect, Size } from './geometry';
import type { BlockStyle } from './settings';

export type QuantityMetric =
  | 'distance'
  | 'pace'
  | 'duration'
  | 'calories'
  | 'heartRate'
  | 'elevationGain'
  | 'cadence';

export type CardMetric =
  QuantityMetric | 'route' | 'date' | 'splits' | 'elevationProfile' | 'caption';

export type BlockAlign = 'left' | 'center' | 'right';

/** The typesetting of a block. A metric that lacks the variant is drawn as 'standard'. */
export type BlockVariant = 'standard' | 'hero' | 'compact' | 'row';

export type CardBlock = BlockStyle & {
  id: string;
  metric: CardMetric;
  visible: boolean;
  /** Fraction of the card's width at the block's left edge, centre or right edge, as `align` says. */
  x: number;
  /** Fraction of the card's height at the block's top edge. */
  y: number;
  scale: number;
  align: BlockAlign;
  /** Set by templates. Defaults to 'standard'. */
  variant?: BlockVariant;
  /** Set by templates, to give several blocks one width. In card points at scale 1. */
  minWidth?: number;
};

export type CardFormat = 'original' | '9:16' | '4:5' | '1:1';

/** `x` and `y` are the crop's centre as fractions of the photo. At `zoom` 1 the crop is largest. */
export type CardCrop = { x: number; y: number; zoom: number };

/** 'full' dims evenly. The others fade out from that edge. */
export type DimmingArea = 'full' | 'top' | 'bottom' | 'left';

/** Everything that the runner edits. It holds at most one block per metric and no health value. */
export type CardLayout = {
  blocks: CardBlock[];
  format: CardFormat;
  crop: CardCrop;
  /** Opacity of the black layer over the photo. */
  dimming: number;
  dimmingArea: DimmingArea;
  caption: string;
};

/** An upright JPEG in the app's own storage. The size is in pixels. */
export type CardPhoto = Size & { fileName: string };

/** `uri` is valid for this launch only and must not be stored. */
export type ResolvedPhoto = CardPhoto & { uri: string };

/** `fraction` is the bar's length, from 0 to 1. */
export type SplitBar = { label: string; pace: string; fraction: number };

/** A run's values, formatted for a card. A metric without a value is absent. */
export type CardContent = Partial<Record<QuantityMetric, Quantity>> & {
  date: Date;
  route?: RouteShape;
  splits?: SplitBar[];
  elevationProfile?: Series;
};

export type Card = { layout: CardLayout; content: CardContent; photo: ResolvedPhoto };

/** What block geometry depends on, apart from the blocks. Lengths are in card points. */
export type CardScene = {
  size: Size;
  /** The card without its margins and, in 9:16, without the areas that story controls cover. */
  contentArea: Rect;
  content: CardContent;
  caption: string;
};

/** The part of a layout that a template sets. */
export type CardDesign = Pick<CardLayout, 'blocks' | 'dimming' | 'dimmingArea'>;

/** A runner's own template. Each `frame` is in card points, on a card of `size`. */
export type CustomTemplate = Pick<CardLayout, 'dimming' | 'dimmingArea'> &
  Pick<CardScene, 'size' | 'contentArea'> & {
    slots: { block: CardBlock; frame: Rect }[];
  };
