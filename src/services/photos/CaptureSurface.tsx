import { useEffect, useRef, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';
import type { CaptureSurfaceProps } from '@/src/types/cardServices';

/** Reports itself ready two frames after it has been laid out and its photo has loaded. */
export function CaptureSurface({
  size,
  photoUri,
  onReady,
  onError,
  children,
}: CaptureSurfaceProps) {
  const viewRef = useRef<View>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [isPhotoLoaded, setIsPhotoLoaded] = useState(photoUri === null);

  useEffect(() => {
    if (!isLaidOut || !isPhotoLoaded) return;
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(() => viewRef.current && onReady(viewRef.current));
    });
    return () => cancelAnimationFrame(frameId);
  }, [isLaidOut, isPhotoLoaded, onReady]);

  // A view that is hidden with `opacity` or `display` is captured blank, so it is moved off screen.
  return (
    <View aria-hidden style={[styles.offScreen, { left: -2 * Math.ceil(size.width) }]}>
      <View
        ref={viewRef}
        testID="capture-surface"
        collapsable={false}
        onLayout={() => setIsLaidOut(true)}
        style={[size, photoUri !== null && styles.opaque]}
      >
        {photoUri !== null && (
          // expo-image would reduce the photo, and so would this component's defaults on Android.
          <Image
            testID="capture-photo"
            source={{ uri: photoUri }}
            resizeMethod="none"
            resizeMode="stretch"
            fadeDuration={0}
            style={size}
            onLoad={() => setIsPhotoLoaded(true)}
            onError={() => onError(new Error('The photo of the capture surface failed to load'))}
          />
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', top: 0, pointerEvents: 'none' },
  opaque: { backgroundColor: colors.background },
});
