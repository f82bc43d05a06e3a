import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { StatusMessage } from './StatusMessage';

/** A `StatusMessage` that fills a screen's body, and scrolls when large text overflows it. */
export function ScrollingStatusMessage(props: ComponentProps<typeof StatusMessage>) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <StatusMessage {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
