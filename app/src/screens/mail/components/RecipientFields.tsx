import { distinct, fullName } from '@deskhand/core';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LinkButton, TagField } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { selectPersonFinder } from '../selectors';
import type { Writing } from '../useMailDraft';
import { RecipientOffers } from './RecipientOffers';
import { RecipientWarning } from './RecipientWarning';

type Props = { writing: Writing };

const renderOffers = (
  typed: string,
  commit: (tag: string) => void,
): ReactElement => <RecipientOffers typed={typed} onChoose={commit} />;

export const RecipientFields = ({
  writing: { draft, errors, change },
}: Props): ReactElement => {
  const { t } = useTranslation();
  const findPerson = useAppSelector(selectPersonFinder);
  const [ccAskedFor, setCcAskedFor] = useState(false);
  const [startedWithCc] = useState(draft.cc.length > 0);
  const ccShown = ccAskedFor || startedWithCc;

  function nameOf(address: string): string {
    const person = findPerson(address, draft.personId);
    return person ? fullName(person) : address;
  }

  const fieldFor = (field: 'to' | 'cc'): ComponentProps<typeof TagField> => ({
    kind: 'email',
    label: t(`mail.${field}`),
    placeholder: draft[field].length === 0 ? t('mail.recipientHint') : '',
    value: draft[field],
    onChange: addresses => change({ [field]: addresses }),
    error: errors[field],
    // A tag shows the name, so the address that it stands for is spelt out.
    hint: draft[field]
      .filter(address => nameOf(address) !== address)
      .join(', '),
    labelOf: nameOf,
    renderOffers,
  });

  return (
    <>
      <TagField
        {...fieldFor('to')}
        autoFocus={draft.to.length === 0}
        labelSide={
          !ccShown && (
            <LinkButton
              small
              label={t('mail.addCc')}
              style={styles.addCc}
              onPress={() => setCcAskedFor(true)}
            />
          )
        }
      />
      {ccShown && <TagField {...fieldFor('cc')} autoFocus={ccAskedFor} />}
      {distinct([...draft.to, ...draft.cc]).map(address => (
        <RecipientWarning key={address} address={address} />
      ))}
    </>
  );
};

// Its touch target is taller than the label's line.
const styles = StyleSheet.create({ addCc: { marginVertical: -14 } });
