import { displayPhone, fullName } from '@deskhand/core';
import { useTranslation } from 'react-i18next';
import { formatDate, formatDateAndTime, formatNumber } from '../format';
import { useAppSelector } from './useAppSelector';
import { useMemberName } from './useMemberName';
import { selectAgency, selectRecords } from '../redux/selectors';

type FieldText = {
  /** Undefined for a field that means nothing to a person, such as an id. */
  label(field: string): string | undefined;
  value(field: string, value: unknown): string;
};

/** Any record's fields in words, for timelines, conflicts and unsent work. */
export function useFieldText(): FieldText {
  const { t } = useTranslation();
  const memberName = useMemberName();
  const { country } = useAppSelector(selectAgency);
  const stages = useAppSelector(state => state.cache.stage);
  const clients = useAppSelector(state => selectRecords(state).client);
  const contacts = useAppSelector(state => selectRecords(state).contact);
  const labels: Record<string, string> = t('timeline.fields', {
    returnObjects: true,
  });
  const choices: Record<string, Record<string, string>> = t(
    'timeline.choices',
    { returnObjects: true },
  );

  function fromText(field: string, text: string): string | undefined {
    switch (field) {
      case 'ownerId':
      case 'assigneeId':
      case 'mentions':
        return memberName(text);
      case 'dueOn':
      case 'availableFrom':
        return formatDate(text);
      case 'startsAt':
        return formatDateAndTime(text);
      case 'contactIds':
        return contacts[text]
          ? fullName(contacts[text])
          : t('sync.unnamed.contact');
      case 'stageId':
        return stages[text]?.name;
      case 'clientId':
        return clients[text]?.name ?? t('sync.unnamed.client');
      case 'phone':
      case 'otherPhones':
        return displayPhone(text, country);
      default:
        return choices[field]?.[text] ?? text;
    }
  }

  function inWords(field: string, value: unknown): string | undefined {
    if (Array.isArray(value)) {
      return value
        .map(item => inWords(field, item))
        .join(typeof value[0] === 'object' ? '; ' : ', ');
    }
    switch (typeof value) {
      case 'boolean':
        return t(value ? 'timeline.yes' : 'timeline.no');
      case 'number':
        return formatNumber(value);
      case 'string':
        return fromText(field, value);
      default:
        return Object.values(value ?? {})
          .filter(Boolean)
          .join(', ');
    }
  }

  return {
    label: field => labels[field],
    value: (field, value) => inWords(field, value) || t('timeline.emptyValue'),
  };
}
