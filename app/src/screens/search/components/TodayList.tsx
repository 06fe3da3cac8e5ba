import { fullName } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, RowGroup, SectionLabel } from '../../../components';
import { formatAppointment, formatTime, toDay } from '../../../format';
import { useAppSelector, useMemberName } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { selectMe } from '../../../redux/selectors';
import { useNewResumes } from '../../inbox/useNewResumes';
import { useInterviews } from '../../interviews/useInterviews';
import {
  selectFollowUps,
  selectUnreadMentions,
} from '../../../redux/noteSelectors';
import { useNotesForMe } from '../../notes/useNotesForMe';
import { useToday } from '../../notes/useToday';

const firstFew = (names: string[], separator = ', '): string =>
  [...new Set(names)].slice(0, 5).join(separator);

/** What is waiting for this member: interviews, follow-ups due, mentions and new resumes. */
export const TodayList = (): ReactElement | null => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const memberName = useMemberName();
  const today = useToday();
  useNotesForMe();
  const due = useAppSelector(selectFollowUps).filter(
    ({ dueOn }) => dueOn <= today,
  );
  const mentions = useAppSelector(selectUnreadMentions);
  const newResumes = useNewResumes();
  const { interviews } = useInterviews(useAppSelector(selectMe).id);
  const interviewsToday = interviews.filter(
    ({ startsAt }) => toDay(startsAt) === today,
  );
  const hasInterviewToday = interviewsToday.length > 0;
  const listedInterviews = hasInterviewToday ? interviewsToday : interviews;
  const formatStart = hasInterviewToday ? formatTime : formatAppointment;

  const rows = (
    [
      {
        kind: hasInterviewToday ? 'interviews' : 'laterInterviews',
        screen: 'Interviews',
        icon: 'calendar-account-outline',
        hue: 'violet',
        count: listedInterviews.length,
        subtitle: firstFew(
          listedInterviews.map(
            ({ startsAt, card }) =>
              `${formatStart(startsAt)} ${fullName(card.candidate)}`,
          ),
          ' · ',
        ),
      },
      {
        kind: 'followUps',
        screen: 'FollowUps',
        icon: 'calendar-clock-outline',
        hue: 'amber',
        count: due.length,
        subtitle: firstFew(due.map(note => note.recordName)),
      },
      {
        kind: 'mentions',
        screen: 'Mentions',
        icon: 'at',
        hue: 'violet',
        count: mentions.length,
        subtitle: firstFew(
          mentions.map(note =>
            t('notes.mentions.where', {
              author: memberName(note.authorId, 'first'),
              record: note.recordName,
            }),
          ),
          ' · ',
        ),
      },
      {
        kind: 'resumes',
        screen: 'NewResumes',
        icon: 'file-account-outline',
        hue: 'brand',
        count: newResumes.count,
        subtitle: firstFew(newResumes.resumes.map(({ name }) => name)),
      },
    ] as const
  ).filter(({ count }) => count > 0);
  if (rows.length === 0) {
    return null;
  }

  return (
    <View>
      <SectionLabel label={t('notes.today.title')} />
      <RowGroup>
        {rows.map(({ kind, screen, count, ...row }) => (
          <Row
            key={kind}
            chevron
            numberOfLines={1}
            title={t(`notes.today.${kind}`, { count })}
            onPress={() => open(screen)}
            {...row}
          />
        ))}
      </RowGroup>
    </View>
  );
};
