import { fullName, type EmailMessage } from '@deskhand/core';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Button, MetaItem, Row, Text } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { useIdBesideList, useScreens } from '../../../navigation/useScreens';
import { selectRecords } from '../../../redux/selectors';
import { makeStyles, spacing } from '../../../theme';
import type { NamedDraft } from '../drafts';
import { formatSubjectPreview } from '../formatSubjectPreview';
import { selectPersonFinder } from '../selectors';
import { useUnsentActions } from '../useUnsentActions';
import { SendStatus } from './SendStatus';

type Props = Omit<ComponentProps<typeof Row>, 'title'> & {
  mail: Pick<NamedDraft, 'to' | 'cc' | 'subject' | 'threadId'>;
};

const OutboxRow = ({
  mail: { to, cc, subject, threadId = '' },
  ...row
}: Props): ReactElement => {
  const { t } = useTranslation();
  const [address = '', ...others] = [...to, ...cc];
  const person = useAppSelector(selectPersonFinder)(address);
  const thread = useAppSelector(state => selectRecords(state).thread[threadId]);
  const name =
    (person && fullName(person)) ||
    (thread?.from === address && thread.fromName) ||
    address ||
    t('mail.draft.noRecipient');
  return (
    <Row
      leading={<Avatar name={name} />}
      title={others.length > 0 ? `${name} +${others.length}` : name}
      subtitle={formatSubjectPreview(subject) || t('inbox.noSubject')}
      numberOfLines={1}
      {...row}
    />
  );
};

export const UnsentRow = ({ email }: { email: EmailMessage }): ReactElement => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const styles = useStyles();
  const { retry } = useUnsentActions();
  const selected = useIdBesideList() === email.threadId;
  const hasFailed = email.status === 'failed';
  return (
    <>
      <OutboxRow
        mail={email}
        selected={selected}
        onPress={() => open('Thread', { id: email.threadId })}
        action={
          hasFailed && (
            <Button
              variant="tint"
              label={t('common.retry')}
              onPress={() => retry(email.id)}
            />
          )
        }
      >
        <SendStatus email={email} />
      </OutboxRow>
      {hasFailed && email.failure ? (
        <View style={[styles.failure, selected && styles.selected]}>
          <Text variant="meta" color="inkSoft" numberOfLines={4}>
            {email.failure}
          </Text>
        </View>
      ) : null}
    </>
  );
};

export const DraftRow = ({ draft }: { draft: NamedDraft }): ReactElement => {
  const { t } = useTranslation();
  const { open } = useScreens();
  return (
    <OutboxRow
      mail={draft}
      onPress={() => open('Compose', { draft: draft.id })}
    >
      <MetaItem icon="pencil-outline" label={t('mail.draft.label')} />
    </OutboxRow>
  );
};

const useStyles = makeStyles(colors => ({
  failure: { paddingHorizontal: spacing.cardX, paddingBottom: spacing.cardY },
  selected: { backgroundColor: colors.brandWash },
}));
