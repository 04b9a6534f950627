import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/app/components/AppText';
import { Button } from '@/app/components/Button';
import { ButtonRow } from '@/app/components/ButtonRow';
import { Illustration } from '@/app/components/Illustration';
import { LanguageSwitch } from '@/app/profile/LanguageSwitch';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';

import type { AuthScreenProps } from './auth-routes';
import { BrandLayout } from './BrandLayout';

export function WelcomeScreen({ navigation }: AuthScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  return (
    <BrandLayout>
      <View style={styles.introduction}>
        <Illustration name="building" />
        <AppText color={colors.textSecondary} isCentered>
          {t('auth.tagline')}
        </AppText>
      </View>
      <LanguageSwitch />
      <ButtonRow>
        <Button
          variant="outline"
          label={t('auth.register')}
          onPress={() => navigation.navigate('Credentials', { mode: 'register' })}
        />
        <Button
          label={t('auth.signIn')}
          onPress={() => navigation.navigate('Credentials', { mode: 'signIn' })}
        />
      </ButtonRow>
    </BrandLayout>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm },
});
