import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderSurface } from '../../components/layout/HeaderSurface';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { EmptyState } from '../../components/ui/EmptyState';
import { Text } from '../../components/ui/Text';

export type Failure = 'database' | 'newerDatabase' | 'render';

interface FailureScreenProps {
  failure: Failure;
  onRetry(): void;
}

export function FailureScreen({ failure, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <HeaderSurface
        toolbar={
          <Text variant="display" color="onHeader">
            Bekal
          </Text>
        }
      />
      <ScrollContent>
        <EmptyState
          icon={failure === 'render' ? 'construct-outline' : 'file-tray-full-outline'}
          badgeIcon="alert"
          title={t(`app.failures.${failure}.title`)}
          message={t(`app.failures.${failure}.message`)}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
        />
      </ScrollContent>
    </Screen>
  );
}
