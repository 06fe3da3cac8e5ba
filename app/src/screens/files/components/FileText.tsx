import { awaitsReading } from '@deskhand/core';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, EmptyState, Text } from '../../../components';
import { ReadFallback } from '../../../components/connected';
import { useAppSelector, useRead } from '../../../hooks';
import { fonts, spacing } from '../../../theme';
import { useFile } from '../useFile';

type Props = { fileId: string };

const maxParagraphs = 400;

const sectionHeadingPattern =
  /^(\w+ )?(summary|profile|experience|employment|history|education|qualifications|certifications|skills|languages|projects|interests|references):?$/i;

/** Each paragraph is a view, so the tail of a very long file stays in one piece. */
function splitParagraphs(text: string): string[] {
  const lines = text.split(/\n+/);
  const tail = lines.splice(maxParagraphs).join('\n');
  return tail ? [...lines, tail] : lines;
}

/** A resume's text, for reading without leaving the app. */
export const FileText = ({ fileId }: Props): ReactElement => {
  const { t } = useTranslation();
  const read = useRead('getFileText', { params: { id: fileId } });
  const { data, reload } = read;
  const cachedText = useAppSelector(
    ({ cache }) =>
      Object.values(cache.resumes).find(resume => resume.fileId === fileId)
        ?.text,
  );
  const text =
    read.status === 'missing' ? undefined : (data?.text ?? cachedText);
  const waiting = data && awaitsReading(data.file);
  const file = useFile(fileId);
  const readSince = waiting && file && !awaitsReading(file);
  useEffect(() => {
    if (readSince) {
      reload();
    }
  }, [readSince, reload]);

  return text ? (
    <Card>
      {splitParagraphs(text).map((paragraph, index) => (
        <Text
          key={index}
          selectable
          style={sectionHeadingPattern.test(paragraph) && styles.sectionHeading}
        >
          {paragraph}
        </Text>
      ))}
    </Card>
  ) : (
    <ReadFallback read={read} errorTitle={t('files.loadFailed')}>
      <EmptyState
        icon="file-search-outline"
        hue="slate"
        title={t(waiting ? 'files.reading' : 'files.noText')}
        detail={t('files.noTextDetail')}
      />
    </ReadFallback>
  );
};

const styles = StyleSheet.create({
  sectionHeading: { ...fonts.semiBold, marginTop: spacing.sm },
});
