import type { Candidate } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow, SectionLabel } from '../../../components';
import { useScreens } from '../../../navigation/useScreens';
import { isEmptySection, sectionNames } from '../sections';

type Props = { candidate: Candidate };

export const MissingSections = ({ candidate }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const chips = sectionNames
    .filter(section => isEmptySection(candidate, section))
    .map(section => {
      const name = t(`candidates.sections.${section}`);
      return (
        <Chip
          key={section}
          icon="plus"
          label={name}
          aria-label={t('common.addNamed', { name })}
          onPress={() => open('CandidateForm', { id: candidate.id, section })}
        />
      );
    });

  return chips.length === 0 ? null : (
    <View>
      <SectionLabel label={t('candidates.profile.more')} />
      <ChipRow wrap>{chips}</ChipRow>
    </View>
  );
};
