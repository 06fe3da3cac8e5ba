import { renderTemplate, type Template } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components';
import { useTemplates } from '../templates/useTemplates';
import { formatSubjectPreview } from './formatSubjectPreview';
import type { Writing } from './useMailDraft';

type TemplateChoice = {
  /** Each with its subject as it would read here. */
  options: { value: string; label: string; detail: string }[];
  /** The shortest of those that need nothing filled in. */
  quickReplies: Template[];
  choose(id: string): void;
  /** Asks before typed text is replaced. */
  dialog: ReactElement;
};

const maxQuickReplies = 2;

export function useTemplateChoice(
  {
    rawDraft,
    subjects,
    change,
  }: Pick<Writing, 'rawDraft' | 'subjects' | 'change'>,
  onIncomplete?: () => void,
): TemplateChoice {
  const { t } = useTranslation();
  const { templates } = useTemplates();
  const [asked, setAsked] = useState<Template>();
  const isComplete = (template: Template): boolean =>
    renderTemplate(template, subjects).missing.length === 0;

  const keepsSubject = rawDraft.threadId ?? rawDraft.forwardId;
  const isCustomText = (text: string, field: 'subject' | 'body'): boolean =>
    text.trim() !== '' && templates.every(template => template[field] !== text);
  const hasCustomText =
    isCustomText(rawDraft.bodyText, 'body') ||
    (!keepsSubject && isCustomText(rawDraft.subject, 'subject'));

  function apply(template: Template): void {
    setAsked(undefined);
    change({
      templateId: template.id,
      bodyText: template.body,
      ...(!keepsSubject && { subject: template.subject }),
    });
    if (!isComplete(template)) {
      onIncomplete?.();
    }
  }

  return {
    options: templates.map(template => ({
      value: template.id,
      label: template.name,
      detail: formatSubjectPreview(renderTemplate(template, subjects).subject),
    })),
    quickReplies: templates
      .filter(isComplete)
      .sort((a, b) => a.body.length - b.body.length)
      .slice(0, maxQuickReplies),
    choose(id) {
      const template = templates.find(other => other.id === id);
      if (template && !hasCustomText) {
        apply(template);
      } else {
        setAsked(template);
      }
    },
    dialog: (
      <Dialog
        visible={asked !== undefined}
        onClose={() => setAsked(undefined)}
        icon="text-box-outline"
        hue="amber"
        title={t('mail.replace.title')}
        message={t('mail.replace.message')}
        cancelLabel={t('mail.replace.keep')}
        actions={[
          {
            label: t('mail.replace.confirm'),
            onPress: () => asked && apply(asked),
          },
        ]}
      />
    ),
  };
}
