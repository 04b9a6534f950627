import type { User } from '@hongdee/contract/schemas/user';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/app/components/AppText';
import { Card } from '@/app/components/Card';
import { colors } from '@/constants/colors';
import { radii, scaleSize } from '@/constants/layout';

import { getInitials } from './profile-text';

export function ProfileCard({ user }: { user: User }): ReactElement {
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.initials}>
        <AppText variant="title" color={colors.primary} allowFontScaling={false}>
          {getInitials(user.displayName)}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText variant="heading" color={colors.textInverse} numberOfLines={2}>
          {user.displayName}
        </AppText>
        <AppText variant="small" color={colors.textInverse}>
          {user.email}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', borderWidth: 0, backgroundColor: colors.primary },
  initials: {
    width: scaleSize(64),
    height: scaleSize(64),
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
});
