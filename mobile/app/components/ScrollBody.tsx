import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { QueryState } from '@/app/queries/query-state';
import { spacing } from '@/constants/layout';

import { BottomBar } from './BottomBar';
import { OfflineBanner } from './OfflineBanner';
import { useRefreshControl } from './useRefreshControl';

interface ScrollBodyProps {
  children: ReactNode;
  /** Adds pull-to-refresh and the offline banner. */
  query?: QueryState<unknown>;
  /** The main action. It stays above the keyboard. */
  footer?: ReactNode;
}

export function ScrollBody({ children, query, footer }: ScrollBodyProps): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(query);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        style={styles.scrollView}
        contentContainerStyle={[styles.content, !footer && { paddingBottom: insets.bottom + spacing.lg }]}
      >
        {query && <OfflineBanner query={query} />}
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <BottomBar>{footer}</BottomBar>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
