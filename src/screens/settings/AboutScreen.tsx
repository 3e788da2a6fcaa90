import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { RowGroup } from '../../components/lists/RowGroup';
import { SectionTitle } from '../../components/lists/SectionTitle';
import { IconCircle } from '../../components/ui/IconCircle';
import { Logo } from '../../components/ui/Logo';
import { Text } from '../../components/ui/Text';
import { APP_VERSION } from '../../domain/appVersion';
import { PALETTE } from '../../domain/palette';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { spacing } from '../../theme';
import { LinkRow } from './components/LinkRow';

const PRIVACY_STATEMENTS = [
  { key: 'storage', icon: 'phone-portrait', tint: PALETTE.green },
  { key: 'network', icon: 'cloud-offline', tint: PALETTE.blue },
  { key: 'permissions', icon: 'shield-checkmark', tint: PALETTE.violet },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  return (
    <Screen>
      <ScreenHeader title={t('about.title')}>
        <View style={styles.identity}>
          <Logo size={isShortWindow ? 48 : 88} />
          <Text variant="display" color="onHeader">
            Bekal
          </Text>
          <Text variant="caption" color="onHeaderMuted">
            {t('about.version', { version: APP_VERSION })}
          </Text>
        </View>
      </ScreenHeader>
      <ScrollContent>
        <SectionTitle title={t('about.privacy')} />
        <RowGroup>
          {PRIVACY_STATEMENTS.map(({ key, icon, tint }) => (
            <View key={key} accessible style={styles.statement}>
              <IconCircle icon={icon} tint={tint} size={40} />
              <View style={styles.statementText}>
                <Text variant="row">{t(`about.statements.${key}.title`)}</Text>
                <Text color="textMuted">{t(`about.statements.${key}.message`)}</Text>
              </View>
            </View>
          ))}
        </RowGroup>
        <RowGroup>
          <LinkRow
            routeName="Licenses"
            icon="code-slash"
            iconTint={PALETTE.orange}
            title={t('about.licenses')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingBottom: spacing.xs },
  statement: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  statementText: { flex: 1, gap: 2 },
});
