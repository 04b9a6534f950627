import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, tones } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { SplitRow } from './SplitRow';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title?: string;
  message: string;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

export function Banner({ tone, icon, title, message, action }: BannerProps): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: background }]}>
      <Icon name={icon} size={sizes.iconSmall} color={foreground} />
      <View style={styles.content}>
        <SplitRow
          trailing={action && <Button variant={tone === 'danger' ? 'dangerLink' : 'link'} {...action} />}
        >
          <View style={styles.text}>
            {title !== undefined && (
              <AppText variant="smallStrong" color={foreground} selectable>
                {title}
              </AppText>
            )}
            <AppText variant="small" color={foreground}>
              {message}
            </AppText>
          </View>
        </SplitRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
  content: { flex: 1 },
  text: { paddingVertical: spacing.sm },
});
