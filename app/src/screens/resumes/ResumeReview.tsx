import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScrollBody, SkeletonRows, TopBar } from '../../components';
import { ReadFallback } from '../../components/connected';
import { useScreens } from '../../navigation/useScreens';
import { sizes } from '../../theme';
import { ReadingCard } from './components/ReadingCard';
import { ReviewForm } from './components/ReviewForm';
import { useReview } from './useReview';

type Props = Omit<ComponentProps<typeof ReviewForm>, 'review'> & {
  fileId: string;
  emailId: string | null;
  /** Keeps the form back although it is ready. */
  held?: boolean;
};

/** A whole screen: the prefilled form, or what stands in for it until the resume has been read. */
export const ResumeReview = ({
  fileId,
  emailId,
  held,
  ...form
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { back } = useScreens();
  const read = useReview(fileId, emailId);
  const review = held ? undefined : read.data;

  return review && !read.reading ? (
    <ReviewForm review={review} {...form} />
  ) : (
    <Screen maxWidth={sizes.form}>
      <TopBar title={form.title} onClose={back} />
      <ScrollBody>
        {review ? (
          <ReadingCard file={review.file} onCancel={back} />
        ) : (
          <ReadFallback read={read} errorTitle={t('files.loadFailed')}>
            <SkeletonRows />
          </ReadFallback>
        )}
      </ScrollBody>
    </Screen>
  );
};
