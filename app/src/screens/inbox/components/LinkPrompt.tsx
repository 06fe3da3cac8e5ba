import type { EmailMessage, LinkedPerson, Thread } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Columns,
  MetaItem,
  RowGroup,
  SectionLabel,
} from '../../../components';
import { useAppSelector, useQueue } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { selectTeam } from '../../../redux/selectors';
import { spacing } from '../../../theme';
import { senderFields } from '../../../format/senderName';
import { PersonRow } from './LinkedPeople';

type Props = {
  thread: Thread;
  emails: EmailMessage[];
  /** The people who have the sender's address. */
  matches: LinkedPerson[];
  onChooseLink: () => void;
};

/** Offers to make a record of an outsider who has none, or to pick among those who share their address. */
export const LinkPrompt = ({
  thread,
  emails,
  matches,
  onChooseLink,
}: Props): ReactElement | null => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const queue = useQueue();
  const team = useAppSelector(selectTeam);
  const files = useAppSelector(state => state.cache.file);
  const theirs = emails.filter(
    ({ from, automatic }) => from && from === thread.from && !automatic,
  );
  const email = theirs.at(-1);
  const othersIds = emails
    .filter(({ from }) => from !== thread.from)
    .map(other => other.linkedRecordId);
  const isLinked = thread.links.some(
    ({ recordId }) =>
      !othersIds.includes(recordId) ||
      theirs.some(own => own.linkedRecordId === recordId),
  );
  if (!email || isLinked || team.some(member => member.email === email.from)) {
    return null;
  }

  const fields = { ...senderFields(email), sourceEmailId: email.id };
  const createCandidate = (): void => {
    const [fileId, another] = email.attachmentIds.filter(
      id => files[id]?.isResume && !files[id].candidateId,
    );
    return fileId && !another
      ? open('Review', { fileId, emailId: email.id })
      : open('CandidateForm', fields);
  };
  const link = ({ recordType, recordId }: LinkedPerson): unknown =>
    queue('linkThread', {
      params: { id: thread.id },
      body: { recordType, recordId },
    });

  return (
    <>
      {matches.length > 0 && (
        <View>
          <SectionLabel label={t('inbox.linking.known')} />
          <RowGroup>
            {matches.map(person => (
              <PersonRow
                key={person.recordId}
                person={person}
                action={
                  <Button
                    variant="tint"
                    label={t('inbox.linking.linkTo')}
                    onPress={() => link(person)}
                  />
                }
              />
            ))}
          </RowGroup>
        </View>
      )}
      <Card>
        <MetaItem icon="link-variant-off" label={t('inbox.linking.none')} />
        <Columns gap={spacing.sm}>
          <Button
            variant="tint"
            label={t('inbox.linking.createCandidate')}
            onPress={createCandidate}
          />
          <Button
            variant="tint"
            label={t('inbox.linking.createContact')}
            onPress={() => open('ContactForm', fields)}
          />
        </Columns>
        <Button
          variant="quiet"
          label={t('inbox.linking.link')}
          onPress={onChooseLink}
          style={styles.quiet}
        />
      </Card>
    </>
  );
};

const styles = StyleSheet.create({ quiet: { marginBottom: -spacing.xs } });
