import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon } from '@/app/components/Icon';
import { Touchable } from '@/app/components/Touchable';
import { colors, tones } from '@/constants/colors';
import { radii, sizes } from '@/constants/layout';

import { PhotoPreview } from './PhotoPreview';
import { type PhotoSource, usePhotoUri } from './usePhotoUri';

interface PhotoThumbnailProps {
  source: PhotoSource;
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** Loads a stored photo. A tap opens it full screen, or retries a failed download. */
export function PhotoThumbnail({ source, label, style }: PhotoThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const { data: uri, isFetching, refetch } = usePhotoUri(source);

  if (uri) return <PhotoPreview uri={uri} label={label} contentFit="cover" style={[styles.size, style]} />;
  return (
    <Touchable
      aria-label={isFetching ? label : t('photos.reload', { label })}
      disabled={isFetching}
      onPress={() => void refetch()}
      style={[styles.size, styles.placeholder, style]}
    >
      {isFetching ? <ActivityIndicator color={colors.brand} /> : <Icon name="refresh-cw" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  size: { width: sizes.thumbnail, height: sizes.thumbnail },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: tones.neutral.background,
  },
});
