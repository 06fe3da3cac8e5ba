import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Chip,
  ChipRow,
  keepFocusProps,
  OptionSheet,
} from '../../../components';
import type { Writing } from '../useMailDraft';
import { useTemplateChoice } from '../useTemplateChoice';

type Props = {
  writing: Writing;
  /** The chosen template has a gap that needs the full editor. */
  onIncomplete: () => void;
};

export const QuickReplies = ({
  writing,
  onIncomplete,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { options, quickReplies, choose, dialog } = useTemplateChoice(
    writing,
    onIncomplete,
  );
  const [listed, setListed] = useState(false);

  return (
    <>
      <ChipRow>
        {quickReplies.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            onPress={() => choose(id)}
            {...keepFocusProps}
          />
        ))}
        <Chip label={t('mail.allTemplates')} onPress={() => setListed(true)} />
      </ChipRow>
      <OptionSheet
        visible={listed}
        onClose={() => setListed(false)}
        title={t('mail.chooseTemplate')}
        options={options}
        emptyText={t('templates.empty')}
        value={writing.draft.templateId}
        onChange={choose}
      />
      {dialog}
    </>
  );
};
