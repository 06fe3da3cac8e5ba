import type { Template } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, FieldFrame, Text } from '../../../components';
import { SampleText } from './SampleText';

type Props = { template: Pick<Template, 'subject' | 'body'> };

export const TemplatePreview = ({ template }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <FieldFrame
      label={t('templates.preview')}
      hint={t('templates.signatureFollows')}
    >
      <Card>
        <Text variant="strong">
          <SampleText text={template.subject || t('inbox.noSubject')} />
        </Text>
        <Divider />
        <Text>
          <SampleText text={template.body} />
        </Text>
      </Card>
    </FieldFrame>
  );
};
