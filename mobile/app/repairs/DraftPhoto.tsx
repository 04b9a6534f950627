import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/app/components/Icon';
import { Touchable } from '@/app/components/Touchable';
import { PhotoThumbnail } from '@/app/media/PhotoThumbnail';
import { colors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';
import { type ActionHandler, useAction } from '@/hooks/useAction';

interface DraftPhotoProps {
  path: string;
  /** Starts at 1. */
  number: number;
  onRemove: ActionHandler;
}

export function DraftPhoto({ path, number, onRemove }: DraftPhotoProps): ReactElement {
  const { t } = useTranslation();
  const { runAction } = useAction(onRemove);
  return (
    <View style={styles.container}>
      <PhotoThumbnail source={{ documentPath: path }} label={t('repairs.photo', { number })} />
      <Touchable
        aria-label={t('repairs.removePhoto', { number })}
        onPress={runAction}
        style={styles.removeButton}
      >
        <View style={styles.removeIcon}>
          <Icon name="x" size={sizes.iconSmall} color={colors.textInverse} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.lg, paddingRight: spacing.lg },
  removeButton: { position: 'absolute', top: 0, right: 0, alignItems: 'center', justifyContent: 'center' },
  removeIcon: { padding: spacing.xs, borderRadius: radii.round, backgroundColor: colors.text },
});
