import FileX from 'lucide-react-native/icons/file-x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactElement, useRef, useState } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenFrame } from '../../components/ScreenFrame';
import type { RouteParameters } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';
import { ATTACHMENT_MISSING_LABEL, useAttachmentFile } from '../attachments/useAttachmentFile';

const ZOOMED_SCALE = 2.5;
const MAX_PINCH_SCALE = 4;

/** Only iOS can pinch a scroll view, so a button also enlarges the image, which then scrolls both ways. */
export function ImageViewerScreen({ attachmentUri }: RouteParameters['imageViewer']): ReactElement {
  const imageSource = useAttachmentFile({ kind: 'image', uri: attachmentUri })?.imageSource;
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const verticalScrollRef = useRef<ScrollView>(null);
  const horizontalScrollRef = useRef<ScrollView>(null);

  if (imageSource === undefined) {
    return (
      <Screen>
        <EmptyState
          icon={FileX}
          title={ATTACHMENT_MISSING_LABEL}
          message="This photo’s file is no longer on this phone. Remove it from the item and add it again."
        />
      </Screen>
    );
  }

  const scale = isZoomed ? ZOOMED_SCALE : 1;
  return (
    <ScreenFrame
      footer={
        <Button
          variant="secondary"
          icon={isZoomed ? ZoomOut : ZoomIn}
          label={isZoomed ? 'Zoom out' : 'Zoom in'}
          onPress={() => setIsZoomed(!isZoomed)}
        />
      }
    >
      <View style={styles.viewport} onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}>
        <ScrollView
          ref={verticalScrollRef}
          maximumZoomScale={MAX_PINCH_SCALE}
          onContentSizeChange={(_width, height) =>
            verticalScrollRef.current?.scrollTo({
              y: (height - viewport.height) / 2,
              animated: false,
            })
          }
        >
          <ScrollView
            ref={horizontalScrollRef}
            horizontal
            scrollEnabled={isZoomed}
            onContentSizeChange={(width) =>
              horizontalScrollRef.current?.scrollTo({
                x: (width - viewport.width) / 2,
                animated: false,
              })
            }
          >
            <Image
              alt="Attached photo"
              source={imageSource}
              resizeMode="contain"
              resizeMethod="scale"
              style={{ width: viewport.width * scale, height: viewport.height * scale }}
            />
          </ScrollView>
        </ScrollView>
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, marginBottom: SPACING.lg },
});
