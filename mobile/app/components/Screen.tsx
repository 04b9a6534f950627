import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { HeaderSurface } from './HeaderSurface';
import { IconButton } from './IconButton';

interface ScreenProps {
  title: string;
  children: ReactNode;
  /** The first screen of a stack, which has no back button. */
  isRoot?: boolean;
  headerAction?: ReactNode;
}

/** A stack screen with its header. */
export function Screen({ title, children, isRoot, headerAction }: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.screen}>
      <HeaderSurface>
        {!isRoot && (
          <IconButton icon="arrow-left" label={t('common.back')} onPress={() => navigation.goBack()} />
        )}
        <View style={styles.title}>
          <AppText role="heading" variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
        </View>
        {headerAction}
      </HeaderSurface>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  title: { flex: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.sm },
});
