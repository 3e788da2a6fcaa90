import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabHeader } from '../../components/layout/TabHeader';
import { PALETTE } from '../../domain/palette';
import { spacing } from '../../theme';
import { RecentActivity } from './components/RecentActivity';
import { ToolTile } from './components/ToolTile';

export function ToolsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('app.tabs.Tools')} />
      <ScrollContent>
        <View style={styles.tiles}>
          <ToolTile route="Discount" icon="pricetag" tint={PALETTE.orange} />
          <ToolTile route="Split" icon="people" tint={PALETTE.indigo} />
          <ToolTile route="Converter" icon="swap-vertical" tint={PALETTE.cyan} />
          <ToolTile route="Scanner" icon="qr-code" tint={PALETTE.green} />
        </View>
        <RecentActivity />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
