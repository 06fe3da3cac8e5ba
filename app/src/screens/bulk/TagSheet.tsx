import { candidatePatchSchema, validate } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../../components';
import { TermsField } from '../../components/connected/TermsField';

type Props = {
  visible: boolean;
  subtitle: string;
  onClose: () => void;
  /** Resolves with whether the tags were saved. */
  onAdd: (tags: string[]) => Promise<boolean>;
};

export const TagSheet = ({ onAdd, ...sheet }: Props): ReactElement => {
  const { t } = useTranslation();
  const [typed, setTyped] = useState<string[]>([]);
  const checked = validate(candidatePatchSchema, { tags: typed });
  const tags = (checked.ok && checked.value.tags) || [];

  async function addTags(): Promise<void> {
    if (await onAdd(tags)) {
      setTyped([]);
    }
  }

  return (
    <Sheet
      {...sheet}
      title={t('bulk.addTags')}
      footer={
        <Button
          label={t('bulk.addTags')}
          disabled={tags.length === 0}
          onPress={addTags}
        />
      }
    >
      <TermsField
        field="tags"
        value={typed}
        onChange={setTyped}
        error={checked.ok ? undefined : Object.values(checked.fields)[0]}
      />
    </Sheet>
  );
};
