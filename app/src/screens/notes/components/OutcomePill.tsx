import type { CallOutcome } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Inline, Pill, type IconName } from '../../../components';
import type { Hue } from '../../../theme';

export const outcomeLooks: Record<CallOutcome, { icon: IconName; hue: Hue }> = {
  spoke: { icon: 'phone-in-talk-outline', hue: 'good' },
  left_message: { icon: 'voicemail', hue: 'sky' },
  no_answer: { icon: 'phone-missed-outline', hue: 'slate' },
  wrong_number: { icon: 'phone-remove-outline', hue: 'bad' },
};

export const OutcomePill = ({
  outcome,
}: {
  outcome: CallOutcome;
}): ReactElement => {
  const { t } = useTranslation();
  return (
    <Inline>
      <Pill
        {...outcomeLooks[outcome]}
        label={t(`timeline.choices.outcome.${outcome}`)}
      />
    </Inline>
  );
};
