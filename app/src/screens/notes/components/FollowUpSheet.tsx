import type { Note } from '@deskhand/core';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  CalendarSheet,
  Chip,
  ChipRow,
  Columns,
  SelectField,
} from '../../../components';
import { formatDay, toDay } from '../../../format';
import { useAppSelector } from '../../../hooks';
import { selectMe, selectTeam } from '../../../redux/selectors';

type Plan = Pick<Note, 'dueOn' | 'assigneeId'>;

type Props = {
  visible: boolean;
  onClose: () => void;
  value: Plan;
  onChange: (plan: Plan) => void;
};

export const FollowUpSheet = ({
  visible,
  onClose,
  value,
  onChange,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const me = useAppSelector(selectMe);
  const team = useAppSelector(selectTeam);
  const [chosenId, setChosenId] = useState<string>();
  const assigneeId = chosenId ?? value.assigneeId ?? me.id;

  const today = new Date();
  const tomorrow = addDays(today, 1);
  const shortcuts = [
    { label: formatDay(today), date: today },
    { label: formatDay(tomorrow), date: tomorrow },
    { label: t('notes.followUp.nextWeek'), date: addDays(today, 7) },
    { label: t('notes.followUp.nextMonth'), date: addMonths(today, 1) },
  ];

  const close = (): void => {
    setChosenId(undefined);
    onClose();
  };
  const choose = (dueOn: string | null): void => {
    close();
    if (dueOn !== value.dueOn || assigneeId !== value.assigneeId) {
      onChange({ dueOn, assigneeId: dueOn ? assigneeId : null });
    }
  };

  return (
    <CalendarSheet
      visible={visible}
      onClose={close}
      title={t('notes.followUp.title')}
      value={value.dueOn}
      minDay={toDay(today)}
      onChange={choose}
      header={
        <>
          {team.length > 1 && (
            <SelectField
              label={t('timeline.fields.assigneeId')}
              options={team.map(({ id, name }) => ({
                value: id,
                label: name,
                leading: <Avatar name={name} size={28} />,
              }))}
              value={assigneeId}
              onChange={setChosenId}
            />
          )}
          <ChipRow wrap>
            {shortcuts.map(({ label, date }) => (
              <Chip
                key={label}
                label={label}
                selected={toDay(date) === value.dueOn}
                onPress={() => choose(toDay(date))}
              />
            ))}
          </ChipRow>
        </>
      }
      footer={
        value.dueOn && (
          <Columns>
            <Button
              variant="quietDanger"
              label={t('common.remove')}
              onPress={() => choose(null)}
            />
            <Button
              label={t('common.done')}
              onPress={() => choose(value.dueOn)}
            />
          </Columns>
        )
      }
    />
  );
};
