import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/app/components/IconButton';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';

import { useZoomGesture } from './useZoomGesture';

interface PhotoViewerProps {
  uri: string;
  label: string;
  onClose: () => void;
}

export function PhotoViewer({ uri, label, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { gesture, zoomStyle } = useZoomGesture();

  return (
    <Modal animationType="fade" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <StatusBar style="light" />
      {/* On Android a modal is outside the app's root view, so it needs its own gesture root. */}
      <GestureHandlerRootView style={styles.backdrop}>
        <GestureDetector gesture={gesture}>
          <Animated.View style={[styles.photo, zoomStyle]}>
            <Image
              accessible
              accessibilityLabel={label}
              source={{ uri }}
              cachePolicy="none"
              contentFit="contain"
              allowDownscaling={false}
              style={styles.photo}
            />
          </Animated.View>
        </GestureDetector>
        <View style={[styles.closeButton, { top: insets.top + spacing.sm }]}>
          <IconButton icon="x" label={t('common.close')} color={colors.textInverse} onPress={onClose} />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.photoBackdrop },
  photo: { flex: 1 },
  closeButton: {
    position: 'absolute',
    right: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.backdrop,
  },
});
