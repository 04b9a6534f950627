import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/app/components/Button';
import { ButtonRow } from '@/app/components/ButtonRow';
import { ListRow } from '@/app/components/ListRow';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';

import type { PhotoPicker } from './usePhotoPicker';

interface PhotoSourceBoxProps {
  title: string;
  hint: string;
  picker: PhotoPicker;
}

/** The dashed box that offers the gallery and the camera. */
export function PhotoSourceBox({ title, hint, picker }: PhotoSourceBoxProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.box}>
      <ListRow icon="image" tone="info" title={title} details={[hint]} />
      <ButtonRow>
        <Button variant="outline" icon="image" label={t('photos.gallery')} onPress={picker.openGallery} />
        <Button variant="outline" icon="camera" label={t('photos.camera')} onPress={picker.openCamera} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.brand,
    backgroundColor: colors.surface,
  },
});
