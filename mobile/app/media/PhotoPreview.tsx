import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Touchable } from '@/app/components/Touchable';
import { colors, tones } from '@/constants/colors';
import { radii } from '@/constants/layout';

import { PhotoViewer } from './PhotoViewer';

interface PhotoPreviewProps {
  uri: string;
  label: string;
  contentFit: 'cover' | 'contain';
  /** Sets the size. */
  style: StyleProp<ViewStyle>;
}

/** A local photo that opens full screen on a tap. */
export function PhotoPreview({ uri, label, contentFit, style }: PhotoPreviewProps): ReactElement {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={label} onPress={() => setIsViewerOpen(true)} style={[styles.frame, style]}>
        {/* The file is local already, and a second copy in the image cache would outlive sign-out. */}
        <Image
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="memory"
          contentFit={contentFit}
          style={styles.image}
        />
      </Touchable>
      {isViewerOpen && <PhotoViewer uri={uri} label={label} onClose={() => setIsViewerOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: tones.neutral.background,
  },
  image: { flex: 1 },
});
