import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Columns,
  Row,
  RowGroup,
  SectionLabel,
} from '../../../components';
import { useSharing } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { openWebLink } from '../../../services/contactLinks';
import { spacing } from '../../../theme';
import { usePublicUrl } from '../usePublicUrl';
import { AgencyMark } from './AgencyMark';
import { CopyBox } from '../../../components/connected/CopyBox';
import { EmbedSheet } from './EmbedSheet';

type Props = { jobCount: number | undefined };

export const WebsiteSection = ({ jobCount: count }: Props): ReactElement => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const { share } = useSharing();
  const url = usePublicUrl()('getFeed');
  const [embedding, setEmbedding] = useState(false);

  return (
    <View>
      <SectionLabel label={t('feeds.website.section')} />
      <RowGroup>
        <View>
          <Row
            leading={<AgencyMark />}
            title={t('feeds.website.page')}
            titleVariant="lead"
            subtitle={
              count !== undefined && t('feeds.website.count', { count })
            }
          />
          <View style={styles.link}>
            <CopyBox text={url} label={t('feeds.website.copy')} />
            <Columns gap={spacing.sm}>
              <Button
                variant="tint"
                icon="open-in-new"
                label={t('feeds.website.open')}
                onPress={() => openWebLink(url)}
              />
              <Button
                variant="tint"
                icon="share-variant-outline"
                label={t('common.share')}
                onPress={() => share(url)}
              />
            </Columns>
          </View>
        </View>
        <Row
          chevron
          icon="palette-outline"
          hue="pink"
          title={t('feeds.look.title')}
          onPress={() => open('CareersLook')}
        />
        <Row
          chevron
          icon="code-tags"
          hue="violet"
          title={t('feeds.website.embed')}
          onPress={() => setEmbedding(true)}
        />
      </RowGroup>
      <EmbedSheet
        url={url}
        visible={embedding}
        onClose={() => setEmbedding(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  link: {
    gap: spacing.sm,
    paddingHorizontal: spacing.cardX,
    paddingBottom: spacing.cardX,
  },
});
