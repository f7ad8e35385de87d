import type { ComponentProps, ReactNode } from 'react';
import { Image, PixelRatio, StyleSheet, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import type { OpenPage } from '../../hooks/page-viewer/useOpenPage';
import type { ViewTransform } from '../../lib/page/viewTransform';

/** A phone decodes an image at the size of its view, so the view has one pixel per image pixel. */
const PIXEL_RATIO = PixelRatio.get();

interface PageImageProps {
  page: OpenPage;
  label: string;
  /** From `getPageImageStyle`. */
  style: ComponentProps<typeof Animated.View>['style'];
  testID?: string;
  onLoadEnd?: () => void;
}

export function getPageImageStyle({ x, y, scale }: ViewTransform): Pick<ViewStyle, 'transform'> {
  'worklet';
  return { transform: [{ translateX: x }, { translateY: y }, { scale: scale * PIXEL_RATIO }] };
}

export function PageImage({
  page: { uri, record },
  label,
  style,
  ...imageProps
}: PageImageProps): ReactNode {
  return (
    <Animated.View style={[styles.page, style]}>
      <Image
        {...imageProps}
        accessible
        accessibilityLabel={label}
        source={{ uri }}
        resizeMode="stretch"
        // Android otherwise halves an image that is over 2048 pixels.
        resizeMethod="none"
        fadeDuration={0}
        style={{ width: record.width / PIXEL_RATIO, height: record.height / PIXEL_RATIO }}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', transformOrigin: 'left top' },
});
