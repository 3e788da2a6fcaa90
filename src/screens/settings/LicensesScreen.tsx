import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import licenses from '../../assets/licenses.json';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useContentPadding } from '../../components/layout/useContentPadding';
import { GroupedRow } from '../../components/lists/GroupedRow';
import { ListRow } from '../../components/lists/ListRow';
import { Sheet } from '../../components/modals/Sheet';
import { Text } from '../../components/ui/Text';
import { useDisclosure } from '../../hooks/useDisclosure';
import { spacing } from '../../theme';

interface LicenseEntry {
  name: string;
  license: string;
  paragraphIndexes: number[];
}

const { entries, paragraphs } = licenses;

function getLicenseText({ paragraphIndexes }: LicenseEntry): string {
  return paragraphIndexes.map(index => paragraphs[index]).join('\n\n');
}

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const padding = useContentPadding();
  const sheet = useDisclosure();
  const [selectedEntry, setSelectedEntry] = useState<LicenseEntry>(entries[0]!);

  function showLicense(entry: LicenseEntry): void {
    setSelectedEntry(entry);
    sheet.open();
  }

  return (
    <Screen>
      <ScreenHeader title={t('about.licenses')} />
      <FlashList
        data={entries}
        keyExtractor={entry => entry.name}
        contentContainerStyle={padding}
        ListHeaderComponent={
          <Text color="textMuted" style={styles.introduction}>
            {t('about.licensesIntroduction')}
          </Text>
        }
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === entries.length - 1}>
            <ListRow
              title={item.name}
              subtitle={item.license}
              hasChevron
              onPress={() => showLicense(item)}
            />
          </GroupedRow>
        )}
      />
      <Sheet {...sheet.props} title={selectedEntry.name}>
        <Text variant="caption" color="textMuted" selectable>
          {getLicenseText(selectedEntry)}
        </Text>
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { marginBottom: spacing.md, paddingHorizontal: spacing.xs },
});
