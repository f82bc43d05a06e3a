import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { CardEditorParams } from './editor';
import type { Timestamp } from './workout';

export type ReportRequest =
  | { kind: 'run'; workoutId: string }
  /** `to` is exclusive. `workoutIds` is newest first, with duplicates removed. */
  | { kind: 'period'; from: Timestamp; to: Timestamp; workoutIds: string[] };

export type RootStackParams = {
  Onboarding: undefined;
  Workouts: undefined;
  WorkoutDetail: { workoutId: string };
  CardEditor: CardEditorParams;
  ReportPreview: ReportRequest;
  Settings: undefined;
  DefaultStyle: undefined;
  Privacy: undefined;
  Licences: undefined;
};

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export type RootNavigation = NativeStackNavigationProp<RootStackParams>;
