import type { PersonType } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Avatar,
  Pill,
  Row,
  RowGroup,
  SectionLabel,
  Inline,
} from '../../components';
import { joinDetails } from '../../format';
import { useScreens } from '../../navigation/useScreens';
import { useSearch } from '../../hooks/search/useSearch';

type Props = { recordType: PersonType; recordId: string; email: string };

/** Other records with a person's email: the same person as candidate and contact, or a duplicate. */
export const SameEmail = ({
  recordType,
  recordId,
  email,
}: Props): ReactElement | null => {
  const { t } = useTranslation();
  const { openRecord } = useScreens();
  const others = useSearch({ q: `"${email}"` }).rows.filter(
    row =>
      row.id !== recordId && row.email?.toLowerCase() === email.toLowerCase(),
  );

  return others.length === 0 ? null : (
    <View>
      <SectionLabel label={t('records.sameEmail.title')} />
      <RowGroup>
        {others.map(({ type, id, name, title, company }) => (
          <Row
            key={id}
            chevron
            title={name}
            subtitle={joinDetails(title, company)}
            leading={<Avatar name={name} />}
            onPress={() => openRecord(type, id)}
          >
            <Inline>
              {type === recordType ? (
                <Pill hue="amber" label={t('records.sameEmail.duplicate')} />
              ) : (
                <Pill
                  hue="brand"
                  label={t(`records.sameEmail.otherSideOf.${recordType}`)}
                />
              )}
            </Inline>
          </Row>
        ))}
      </RowGroup>
    </View>
  );
};
