import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../../theme';
import { EmptyState } from '../ui/EmptyState';

/** Most reads finish sooner, and a spinner would only flash. */
const SPINNER_DELAY_MS = 250;

interface QueryFallbackProps {
  queries: { isError: boolean; refetch(): unknown }[];
}

/** Stands in for content whose queries have no data: a spinner, or the read error with Retry. */
export function QueryFallback({ queries }: QueryFallbackProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);
  const failedQueries = queries.filter(query => query.isError);

  useEffect(() => {
    const timer = setTimeout(() => setIsSpinnerVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (failedQueries.length > 0) {
    return (
      <EmptyState
        icon="file-tray-outline"
        badgeIcon="alert"
        title={t('common.readErrorTitle')}
        message={t('common.readErrorMessage')}
        action={{
          label: t('common.retry'),
          onPress: () => failedQueries.forEach(query => query.refetch()),
        }}
      />
    );
  }
  return (
    <View style={styles.loading}>
      {isSpinnerVisible && (
        <ActivityIndicator
          size="large"
          color={colors.primary}
          accessibilityLabel={t('common.loading')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, justifyContent: 'center', padding: spacing.xxxl },
});
