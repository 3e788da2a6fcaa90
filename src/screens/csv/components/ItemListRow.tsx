import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow, type ListRowProps } from '../../../components/lists/ListRow';
import { SheetFrame } from '../../../components/modals/SheetFrame';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useCountValues } from '../hooks/useCountValues';

interface ItemListRowProps<Item> extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'iconTint'
> {
  items: Item[];
  renderItem(item: Item): ReactElement;
}

/** A row that counts `items` and opens a sheet that lists all of them. */
export function ItemListRow<Item>({
  items,
  renderItem,
  ...rowProps
}: ItemListRowProps<Item>): ReactElement {
  const sheet = useDisclosure();
  const getCountValues = useCountValues();
  return (
    <>
      <ListRow
        {...rowProps}
        value={getCountValues(items.length).countText}
        hasChevron
        onPress={sheet.open}
      />
      <SheetFrame {...sheet.props} title={rowProps.title} isDraggable>
        <View style={styles.list}>
          <FlashList data={items} renderItem={({ item }) => renderItem(item)} />
        </View>
      </SheetFrame>
    </>
  );
}

const styles = StyleSheet.create({
  // A virtualised list has no intrinsic height.
  list: { height: 440, flexShrink: 1 },
});
