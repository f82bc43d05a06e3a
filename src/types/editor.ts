import type {
  BlockAlign,
  CardBlock,
  CardCrop,
  CardFormat,
  CardLayout,
  CardTemplate,
  CustomTemplate,
  ResolvedPhoto,
} from './card';
import type { PickedPhoto } from './cardServices';
import type { Point, Rect, Size } from './geometry';
import type { BlockStyle } from './settings';

export type CardDraft = CardLayout & {
  id: string;
  workoutId: string;
  /** A file name, because the app's directory can move between launches. */
  photoUri: string;
  /** In pixels. Absent from a draft that has only the base fields. */
  photoSize?: Size;
  /** ISO 8601. */
  updatedAt: string;
};

export type CardEditorParams = {
  workoutId: string;
  /** The stored draft, which discarding the changes restores. */
  draft: CardDraft | null;
  /** Whether the card starts from the draft's layout. */
  keepsDraft: boolean;
  /** With null, the card uses the draft's photo. */
  pickedPhoto: PickedPhoto | null;
};

/** What one undo step restores. */
export type EditorState = { photo: ResolvedPhoto; layout: CardLayout };

export type EditorPanel = 'layout' | 'align' | 'style' | 'blocks' | 'photo';

export type AlignEdge = BlockAlign | 'top' | 'bottom';

/** `frame` is in card points and includes `scale`. */
export type BlockPlacement = { id: string; frame: Rect; scale: number };

/** Positions of the visible guide lines, in card points. */
export type SnapGuides = { x: number | null; y: number | null };

export type SavedTemplate = { id: string; createdAt: string; template: CustomTemplate };

export type CardEdit =
  | { type: 'placeBlocks'; placements: BlockPlacement[] }
  | { type: 'moveBlocks'; blockIds: string[]; offset: Point }
  /** `scale` is the new scale of the first block. The others change in proportion. */
  | { type: 'scaleBlocks'; blockIds: string[]; scale: number }
  | { type: 'alignBlocks'; blockIds: string[]; edge: AlignEdge }
  | { type: 'alignText'; blockIds: string[]; align: BlockAlign }
  | { type: 'styleBlocks'; blockIds: string[]; changes: Partial<BlockStyle> }
  | { type: 'applyStyleToVisible'; source: CardBlock }
  | { type: 'toggleBlock'; blockId: string }
  | { type: 'setCaption'; caption: string }
  | { type: 'autoArrange' }
  | { type: 'applyTemplate'; template: CardTemplate }
  | { type: 'applyCustomTemplate'; template: CustomTemplate }
  | { type: 'setFormat'; format: CardFormat }
  | { type: 'setPhoto'; photo: ResolvedPhoto }
  | { type: 'setCrop'; crop: CardCrop }
  | { type: 'setDimming'; dimming: number };
