import type { Application, Stage } from '@deskhand/core';
import {
  memo,
  useImperativeHandle,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useSyncEngine } from '../../context/SyncEngineContext';
import { useAppSelector } from '../../hooks';
import { useScreens } from '../../navigation/useScreens';
import { selectRecords } from '../../redux/selectors';
import type { RootState } from '../../redux/store';
import { useContactActions } from '../notes/useContactActions';
import { CardMenu } from './components/CardMenu';
import { MoveSheet } from './components/MoveSheet';
import { useFillPrompt } from './useFillPrompt';
import { useMoves } from './useMoves';

export type MoveFlowHandle = {
  /** Opens the Move sheet for these cards of one job. */
  open(ids: string[]): void;
  /** Skips the sheet, for a card that was dragged to its stage. */
  moveTo(ids: string[], stage: Stage): void;
};

type Props = {
  ref: Ref<MoveFlowHandle>;
  onMoved?(): void;
  /** The toast was tapped, to go to the card. */
  onShowCard?(id: string, stage: Stage): void;
};

const selectCards = (state: RootState, ids: string[]): Application[] =>
  ids.flatMap(id => selectRecords(state).application[id] ?? []);

/** The Move sheet and all that it leads to. It keeps its own state, so opening it renders no card. */
export const MoveFlow = memo(
  ({ ref, onMoved, onShowCard }: Props): ReactElement => {
    const { t } = useTranslation();
    const { store } = useSyncEngine();
    const { open, openRecord } = useScreens();
    const { moveAndTell, undoLatest } = useMoves();
    const [ids, setIds] = useState<string[]>([]);
    const [showing, setShowing] = useState<'stages' | 'menu'>();
    // Most moves never open the menu, so its sheets wait until one does.
    const [menuCardId, setMenuCardId] = useState<string>();
    const cards = useAppSelector(
      state => selectCards(state, ids),
      shallowEqual,
    );
    const [card] = cards;
    const contact = useContactActions('candidate', card?.candidate);

    const { requestMove, prompt } = useFillPrompt((moving, stage, options) => {
      const [first] = moving;
      moveAndTell(
        moving,
        stage,
        options,
        onShowCard && first && (() => onShowCard(first.id, stage)),
      );
      onMoved?.();
    });

    useImperativeHandle(ref, () => ({
      open(cardIds) {
        setIds(cardIds);
        setShowing('stages');
      },
      moveTo: (cardIds, stage) =>
        requestMove(selectCards(store.getState(), cardIds), stage),
    }));

    const close = (): void => setShowing(undefined);
    const closeThen =
      <Args extends unknown[]>(act: (...args: Args) => unknown) =>
      (...args: Args): void => {
        close();
        act(...args);
      };

    return (
      <>
        {card && (
          <>
            <MoveSheet
              visible={showing === 'stages'}
              cards={cards}
              onClose={close}
              onMenu={() => {
                setMenuCardId(card.id);
                setShowing('menu');
              }}
              onChoose={closeThen((stage, reason) =>
                requestMove(cards, stage, reason),
              )}
              onSetTime={closeThen(stage => {
                requestMove(cards, stage);
                open('Interview', { jobId: card.jobId, cardId: card.id });
              })}
              onUndo={closeThen(undoLatest)}
              actions={[
                {
                  icon: 'account-outline',
                  label: t('pipeline.sheet.profile'),
                  onPress: closeThen(() =>
                    openRecord('candidate', card.candidateId),
                  ),
                },
                {
                  icon: 'email-outline',
                  label: t('pipeline.sheet.email'),
                  disabled: !card.candidate.email,
                  onPress: closeThen(() => contact.email()),
                },
                {
                  icon: 'phone-outline',
                  label: t('pipeline.sheet.call'),
                  disabled: !card.candidate.phone,
                  onPress: closeThen(() => contact.call()),
                },
              ]}
            />
            {card.id === menuCardId && (
              <CardMenu
                visible={showing === 'menu'}
                card={card}
                onClose={close}
              />
            )}
          </>
        )}
        {contact.overlays}
        {prompt}
      </>
    );
  },
);
