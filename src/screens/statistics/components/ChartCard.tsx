import type { ReactElement, ReactNode } from 'react';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { JustifiedRow } from './JustifiedRow';

interface ChartCardProps {
  title: string;
  trailing: ReactNode;
  children: ReactNode;
}

export function ChartCard({ title, trailing, children }: ChartCardProps): ReactElement {
  return (
    <Card>
      <JustifiedRow>
        <Text variant="section" role="heading">
          {title}
        </Text>
        {trailing}
      </JustifiedRow>
      {children}
    </Card>
  );
}
