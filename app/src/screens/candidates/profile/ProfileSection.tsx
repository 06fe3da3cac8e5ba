import type { Candidate } from '@deskhand/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionLabel } from '../../../components';
import { useScreens } from '../../../navigation/useScreens';
import { isEmptySection, type SectionName } from '../sections';

type Props = {
  candidate: Candidate;
  section: SectionName;
  children: ReactNode;
};

/** A section with its Edit link. An empty one is left out, and offered at the foot of the profile. */
export const ProfileSection = ({
  candidate,
  section,
  children,
}: Props): ReactElement | null => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const name = t(`candidates.sections.${section}`);
  return isEmptySection(candidate, section) ? null : (
    <View>
      <SectionLabel
        label={name}
        action={{
          label: t('common.edit'),
          'aria-label': t('candidates.profile.editSection', { name }),
          onPress: () => open('CandidateForm', { id: candidate.id, section }),
        }}
      />
      {children}
    </View>
  );
};
