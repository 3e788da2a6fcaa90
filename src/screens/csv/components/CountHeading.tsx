import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { useCountValues } from '../hooks/useCountValues';

interface CountHeadingProps {
  caption: string;
  transactionCount: number;
}

export function CountHeading({ caption, transactionCount }: CountHeadingProps): ReactElement {
  const { t } = useTranslation();
  const getCountValues = useCountValues();
  return (
    <View>
      <Text variant="caption" color="textSubtle">
        {caption}
      </Text>
      <Text variant="display" role="heading">
        {t('csv.transactionCount', getCountValues(transactionCount))}
      </Text>
    </View>
  );
}
