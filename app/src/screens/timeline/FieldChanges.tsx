import type { Activity } from '@deskhand/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Span, Text } from '../../components';
import { useFieldText } from '../../hooks/useFieldText';

type Props = { changes: NonNullable<Activity['detail']['changes']> };

export const FieldChanges = ({ changes }: Props): ReactElement | null => {
  const text = useFieldText();
  // A change of client comes with the names as they were then.
  const shown = changes.filter(
    ({ field }) => text.label(field) && field !== 'clientId',
  );
  return shown.length === 0 ? null : (
    <Card>
      {shown.map(({ field, from, to }) => (
        <View key={field}>
          <Text variant="meta" color="inkSoft">
            {text.label(field)}
          </Text>
          <Text>
            <Span color="inkSoft">{text.value(field, from)} → </Span>
            <Span bold>{text.value(field, to)}</Span>
          </Text>
        </View>
      ))}
    </Card>
  );
};
