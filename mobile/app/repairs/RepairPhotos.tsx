import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoThumbnail } from '@/app/media/PhotoThumbnail';
import type { PhotoSource } from '@/app/media/usePhotoUri';
import { spacing } from '@/constants/layout';

export function RepairPhotos({ sources }: { sources: PhotoSource[] }): ReactElement | null {
  const { t } = useTranslation();
  if (sources.length === 0) return null;
  return (
    <View style={styles.grid}>
      {sources.map((source, index) => (
        <PhotoThumbnail key={index} source={source} label={t('repairs.photo', { number: index + 1 })} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
