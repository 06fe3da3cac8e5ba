import type { Job } from '@deskhand/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Button, Pill, Row } from '../../components';
import { joinDetails } from '../../format';
import { useAppSelector } from '../../hooks';
import { useScreens } from '../../navigation/useScreens';
import { selectStages } from '../../redux/selectors';
import { spacing } from '../../theme';
import { stageHue } from '../../theme/stageHue';
import { selectBackgroundOf } from './backgrounds';
import { WarningLines } from './WarningLines';

type Props = {
  job: Job;
  person: {
    id: string;
    name: string;
    title: string | null;
    location: string | null;
  };
  onAdd: (candidateId: string) => void;
  /** Why they are on offer. */
  children?: ReactNode;
};

/** Someone who could join a job. The row opens their profile, and its button adds them. */
export const CandidateChoice = ({
  job,
  person: { id, name, title, location },
  onAdd,
  children,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { openRecord } = useScreens();
  const stages = useAppSelector(selectStages);
  const { stage, warnings } = useAppSelector(selectBackgroundOf)(id, job);

  const action = stage ? (
    <View style={styles.stage}>
      <Pill icon="check" label={stage.name} hue={stageHue(stage, stages)} />
    </View>
  ) : (
    <Button
      variant="tint"
      label={t('common.add')}
      aria-label={t('jobs.adding.addNamed', { name })}
      style={styles.add}
      onPress={() => onAdd(id)}
    />
  );

  return (
    <Row
      leading={<Avatar name={name} />}
      numberOfLines={2}
      title={name}
      subtitle={joinDetails(title, location)}
      action={action}
      onPress={() => openRecord('candidate', id)}
    >
      {(children || warnings.length > 0) && (
        <>
          {children}
          <WarningLines warnings={warnings} />
        </>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  stage: { maxWidth: 110 },
  add: { paddingHorizontal: spacing.lg },
});
