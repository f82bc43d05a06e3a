import type { Quantity } from '@/src/utils/formatMetrics';

import type { RouteShape, Series } from './analysis';
import type { Rect, Size } from './geometry';
import type { BlockStyle } from './settings';

type QuantityMetric =
  'distance' | 'pace' | 'duration' | 'calories' | 'heartRate' | 'elevationGain' | 'cadence';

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
  /** Set by templates. Square corners and more padding let adjacent blocks form one panel. */
  isPanel?: boolean;
};

export type CardFormat = 'original' | '9:16' | '4:5' | '1:1';

/** `x` and `y` are the crop's centre as fractions of the photo. At `zoom` 1 the crop is largest. */
export type CardCrop = { x: number; y: number; zoom: number };

/** 'full' dims evenly. The others fade out from that edge. */
type DimmingArea = 'full' | 'bottom' | 'left';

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
type CardPhoto = Size & { fileName: string };

/** `uri` is valid for this launch only and must not be stored. */
export type ResolvedPhoto = CardPhoto & { uri: string };

/** `fraction` is the bar's length, from 0 to 1. */
export type CardSplit = { label: string; pace: string; fraction: number };

/** A run's values, formatted for a card. A metric without a value is absent. */
export type CardContent = Partial<Record<QuantityMetric, Quantity>> & {
  date: string;
  /** "2027-01-10", for file names. */
  isoDate: string;
  route?: RouteShape;
  splits?: CardSplit[];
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

/** Blocks side by side. */
export type TemplateRow = {
  /** In order of preference. The row takes `count` that have a value and are not shown yet. */
  metrics: CardMetric[];
  /** Defaults to 1. */
  count?: number;
  variant?: BlockVariant;
  /** The largest scale. Defaults to 1. */
  scale?: number;
  /** Defaults to the template's `style`. */
  style?: BlockStyle;
  /** Widens the blocks until the row fills the group's width. */
  isJustified?: boolean;
  /** The least extra space on each side of a justified block, in card points at scale 1. */
  inset?: number;
};

/** Rows stacked at one anchor of the content area. */
export type TemplateGroup = {
  horizontal: BlockAlign;
  vertical: 'top' | 'middle' | 'bottom';
  rows: TemplateRow[];
  /** The blocks' text alignment. Defaults to `horizontal`. */
  align?: BlockAlign;
  /** The largest width in card points. Defaults to all that is available. */
  width?: number;
  gap?: number;
  isPanel?: boolean;
  /** Extends the available area over the card's margins, but not over the story areas. */
  isFullBleed?: boolean;
  /** Overrides for a landscape card. */
  wide?: Partial<TemplateGroup>;
};

export type CardTemplate = Pick<CardLayout, 'dimming' | 'dimmingArea'> & {
  id: string;
  name: string;
  style: BlockStyle;
  groups: TemplateGroup[];
};

/** `frame` is in card points. */
export type BlockSlot = { block: CardBlock; frame: Rect };

/** A runner's own template: the visible blocks of a card that had this `contentArea`. */
export type CustomTemplate = Pick<CardLayout, 'dimming' | 'dimmingArea'> & {
  contentArea: Rect;
  slots: BlockSlot[];
};
