import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components';
import { spacing } from '../../../theme';
import { useFile } from '../../files/useFile';
import { quickFields } from './QuickFields';
import type { CandidateForm } from './useCandidateForm';

type Props = { form: CandidateForm };

/** Counts the amber fields and steps through them. It stays above the scrolling form. */
export const ReviewBanner = ({ form }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const file = useFile(form.values.resumeFileId);
  const visited = useRef(-1);
  const doubted = quickFields.filter(form.review.doubtAbout);
  const [first] = doubted;
  if (!first) {
    return null;
  }

  const focusNext = (): void => {
    const next =
      doubted.find(field => quickFields.indexOf(field) > visited.current) ??
      first;
    visited.current = quickFields.indexOf(next);
    form.focus(next);
  };

  return (
    <Banner
      hue="amber"
      message={t('candidates.review.toCheck', { count: doubted.length })}
      detail={file && t('candidates.review.readFrom', { name: file.name })}
      action={{ label: t('candidates.review.next'), onPress: focusNext }}
      style={styles.banner}
    />
  );
};

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
