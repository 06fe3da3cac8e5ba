import type { Application } from '@deskhand/core';
import type { ReactElement } from 'react';
import { MetaItem } from '../../../components';
import { i18n } from '../../../i18n';
import { useSecondsHeld } from '../../triggers/useSecondsHeld';
import { cardActionLabels } from '../cardLabels';

type Props = { card: Application };

/** "Move", except while the card's trigger mail can still be stopped. */
export const CardPrompt = ({ card }: Props): ReactElement => {
  const seconds = useSecondsHeld(card.id);
  return (
    <MetaItem
      bold
      icon={seconds > 0 ? 'email-outline' : 'swap-horizontal'}
      color="brandInk"
      label={
        seconds > 0
          ? i18n.t('triggers.countdown', { seconds })
          : cardActionLabels.move
      }
      numberOfLines={1}
    />
  );
};
