/**
 * The records as the Kotlin code of react-native-health-connect 4.1.3 returns them. Its TypeScript
 * declarations differ for routes, lengths and page tokens. A missing length arrives as 0.
 */

type Length = { inMeters: number };

export type NativeInterval = { startTime: string; endTime: string };

export type NativeRecord = NativeInterval & {
  metadata: { id: string; dataOrigin: string; lastModifiedTime: string };
};

export type NativeLocation = {
  time: string;
  latitude: number;
  longitude: number;
  altitude: Length;
};

export type NativeRecords = {
  ExerciseSession: NativeRecord & {
    exerciseType: number;
    laps: (NativeInterval & { length: Length })[];
    segments: (NativeInterval & { segmentType: number })[];
    exerciseRoute: { type: 'DATA' | 'NO_DATA' | 'CONSENT_REQUIRED'; route: NativeLocation[] };
  };
  ActiveCaloriesBurned: NativeRecord & { energy: { inKilocalories: number } };
  Distance: NativeRecord & { distance: Length };
  ElevationGained: NativeRecord & { elevation: Length };
  HeartRate: NativeRecord & { samples: { time: string; beatsPerMinute: number }[] };
  Power: NativeRecord & { samples: { time: string; power: { inWatts: number } }[] };
  Steps: NativeRecord & { count: number };
  StepsCadence: NativeRecord & { samples: { time: string; rate: number }[] };
  TotalCaloriesBurned: NativeRecord & { energy: { inKilocalories: number } };
};

export type RecordType = keyof NativeRecords;

export type MetricType = Exclude<RecordType, 'ExerciseSession'>;

export type NativePage<Type extends RecordType> = {
  records: NativeRecords[Type][];
  /** On the last page: null, or '' up to Android 13. */
  pageToken: string | null;
};
