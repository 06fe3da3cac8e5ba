import type { Stage } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Dot, IconButton, Row } from '../../../components';
import { stageHue } from '../../../theme/stageHue';

type Props = {
  stage: Stage;
  stages: readonly Stage[];
  readOnly: boolean;
  onEdit: () => void;
  onMove: (place: number) => void;
};

export const StageRow = ({
  stage,
  stages,
  readOnly,
  onEdit,
  onMove,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { name, kind } = stage;
  const place = stages.indexOf(stage);
  const isFirst = stage === stages.find(other => other.kind === 'active');
  const role = kind === 'active' ? isFirst && 'first' : kind;

  return (
    <Row
      style={styles.row}
      leading={<Dot hue={stageHue(stage, stages)} />}
      title={name}
      subtitle={role && t(`stages.roles.${role}`)}
      onPress={readOnly ? undefined : onEdit}
      action={
        <>
          <IconButton
            icon="arrow-up"
            size={20}
            label={t('stages.moveUp', { name })}
            disabled={readOnly || place === 0}
            onPress={() => onMove(place - 1)}
          />
          <IconButton
            icon="arrow-down"
            size={20}
            label={t('stages.moveDown', { name })}
            disabled={readOnly || place === stages.length - 1}
            onPress={() => onMove(place + 1)}
          />
        </>
      }
    />
  );
};

const styles = StyleSheet.create({ row: { minHeight: 60 } });
