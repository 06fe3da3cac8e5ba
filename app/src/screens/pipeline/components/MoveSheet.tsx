import { fullName, type Application, type Stage } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Banner,
  Button,
  Columns,
  IconButton,
  IconTile,
  Sheet,
  type Action,
} from '../../../components';
import { daysSince, joinDetails } from '../../../format';
import { useAppSelector } from '../../../hooks';
import {
  selectMe,
  selectRecords,
  selectStages,
} from '../../../redux/selectors';
import { spacing } from '../../../theme';
import { ClientActivityRows } from './ClientActivityRows';
import { PlacementRows } from './PlacementRows';
import { StageChoices } from './StageChoices';

type Props = {
  visible: boolean;
  cards: Application[];
  /** Shown under the stages for a single card. */
  actions: Action[];
  onChoose(stage: Stage, reason?: string): void;
  onSetTime(stage: Stage): void;
  onUndo(card: Application): void;
  onMenu(): void;
  onClose(): void;
};

export const MoveSheet = ({
  visible,
  cards,
  actions,
  onChoose,
  onSetTime,
  onUndo,
  onMenu,
  onClose,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const [card] = cards;
  const stages = useAppSelector(selectStages);
  const myId = useAppSelector(state => selectMe(state).id);
  const job = useAppSelector(
    state => card && selectRecords(state).job[card.jobId],
  );
  if (!visible || !card || !job) {
    // A closing sheet keeps its last content by itself.
    return <Sheet visible={false} title="" onClose={onClose} />;
  }

  const current = stages.find(({ id }) =>
    cards.every(({ stageId }) => stageId === id),
  );
  const choices = (
    <StageChoices
      job={job}
      cards={cards}
      current={current}
      onChoose={onChoose}
      onSetTime={onSetTime}
    />
  );

  if (cards.length > 1) {
    return (
      <Sheet
        visible
        onClose={onClose}
        leading={<IconTile round icon="account-multiple-outline" size={44} />}
        title={t('pipeline.moveMany', { count: cards.length })}
        subtitle={
          current
            ? t('pipeline.sheet.from', { stage: current.name })
            : t('pipeline.sheet.fromSeveral')
        }
      >
        {choices}
      </Sheet>
    );
  }

  const name = fullName(card.candidate);
  const cameFrom =
    card.movedBy === myId &&
    stages.find(({ id }) => id === card.previous?.stageId);
  const days = Math.max(daysSince(card.movedAt), 0);
  return (
    <Sheet
      visible
      onClose={onClose}
      leading={<Avatar name={name} size={44} />}
      title={t('pipeline.moveOne', { name })}
      subtitle={joinDetails(
        current &&
          t('pipeline.sheet.since', { stage: current.name, count: days }),
        card.reason,
      )}
      trailing={
        <IconButton
          icon="dots-vertical"
          label={t('pipeline.sheet.more', { name })}
          onPress={onMenu}
        />
      }
      footer={
        <Columns gap={spacing.sm}>
          {actions.map(action => (
            <Button
              key={action.label}
              variant="tint"
              style={styles.action}
              {...action}
            />
          ))}
        </Columns>
      }
    >
      {cameFrom && (
        <Banner
          icon="history"
          message={t('pipeline.sheet.movedFrom', { stage: cameFrom.name })}
          action={{ label: t('common.undo'), onPress: () => onUndo(card) }}
        />
      )}
      {current && (
        <ClientActivityRows card={card} stage={current} onNavigate={onClose} />
      )}
      {current?.kind === 'placed' && (
        <PlacementRows card={card} job={job} onLeave={onClose} />
      )}
      {choices}
    </Sheet>
  );
};

const styles = StyleSheet.create({ action: { paddingHorizontal: spacing.xs } });
