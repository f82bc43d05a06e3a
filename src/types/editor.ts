export type CardEditorParams = { workoutId: string };
