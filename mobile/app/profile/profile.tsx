import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/app/components/AppText';
import { Banner } from '@/app/components/Banner';
import { Card } from '@/app/components/Card';
import { DividedCard } from '@/app/components/DividedCard';
import type { IconName } from '@/app/components/Icon';
import { ListRow } from '@/app/components/ListRow';
import { ScrollBody } from '@/app/components/ScrollBody';
import { Touchable } from '@/app/components/Touchable';
import { useTenantNavigation } from '@/app/navigation/routes';
import { useUser, useUserQuery } from '@/app/queries/useUser';
import { colors, type Tone } from '@/constants/colors';
import { useLocale } from '@/hooks/useLocale';

import { LanguageSwitch } from './LanguageSwitch';
import { formatDeletionDate, formatPhone } from './profile-text';
import { ProfileCard } from './ProfileCard';
import { SignOutRow } from './SignOutRow';

interface SettingRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  value?: string;
  routeName: 'EditProfile' | 'NotificationSettings' | 'ChangePassword' | 'DeleteAccount';
}

function SettingRow({ value, routeName, ...rowProps }: SettingRowProps): ReactElement {
  const navigation = useTenantNavigation();
  return (
    <Touchable onPress={() => navigation.navigate(routeName)} style={styles.row}>
      <ListRow {...rowProps} details={[value ?? null]} hasChevron />
    </Touchable>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useTenantNavigation();
  const userQuery = useUserQuery();
  const user = useUser();
  const phone = user.phone === null ? t('profile.noPhone') : formatPhone(user.phone);

  return (
    <ScrollBody query={userQuery}>
      {user.deletionRequestedAt !== null && (
        <Banner
          tone="danger"
          icon="alert-triangle"
          message={t('profile.deletion.scheduled', {
            date: formatDeletionDate(user.deletionRequestedAt, locale),
          })}
          action={{
            label: t('profile.deletion.review'),
            onPress: () => navigation.navigate('DeleteAccount'),
          }}
        />
      )}
      <ProfileCard user={user} />
      <DividedCard>
        <SettingRow
          icon="user"
          tone="info"
          title={t('profile.name')}
          value={user.displayName}
          routeName="EditProfile"
        />
        <SettingRow
          icon="phone"
          tone="success"
          title={t('profile.phone')}
          value={phone}
          routeName="EditProfile"
        />
      </DividedCard>
      <Card>
        <ListRow
          icon="globe"
          tone="info"
          title={t('profile.language')}
          details={[t('profile.languageHint')]}
        />
        <LanguageSwitch />
      </Card>
      <DividedCard>
        <SettingRow
          icon="bell"
          tone="warning"
          title={t('profile.notifications.title')}
          routeName="NotificationSettings"
        />
        <SettingRow icon="lock" title={t('profile.password.title')} routeName="ChangePassword" />
        <SettingRow icon="trash-2" title={t('profile.deletion.title')} routeName="DeleteAccount" />
      </DividedCard>
      <SignOutRow />
      <AppText variant="caption" color={colors.textSecondary} isCentered>
        {t('profile.version', { version: Constants.expoConfig?.version })}
      </AppText>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
});
