import '@react-native-segmented-control/segmented-control';

// The JavaScript implementation reads `testIDS`, but the package's declarations omit it.
declare module '@react-native-segmented-control/segmented-control' {
  interface SegmentedControlProps {
    testIDS?: string[];
  }
}
