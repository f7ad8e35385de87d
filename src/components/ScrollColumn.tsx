import { type ReactNode, useState } from 'react';
import { Platform, ScrollView, type ScrollViewProps } from 'react-native';

/** While its content overflows it is a tab stop, so that a browser's keyboard can scroll it. */
export function ScrollColumn(props: ScrollViewProps): ReactNode {
  const [height, setHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={Platform.OS === 'web' && contentHeight > height ? 0 : undefined}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onContentSizeChange={(_, newHeight) => setContentHeight(newHeight)}
      {...props}
    />
  );
}
