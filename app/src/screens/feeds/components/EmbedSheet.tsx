import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, Sheet, Text } from '../../../components';
import { CopyBox } from '../../../components/connected/CopyBox';

type Props = { url: string; visible: boolean; onClose: () => void };

const schemes = ['light', 'dark'] as const;

export const EmbedSheet = ({ url, ...sheet }: Props): ReactElement => {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<string>(schemes[0]);
  const snippet = `<iframe src="${url}?embed=${chosen}" title="Open jobs" style="width:100%;height:640px;border:0"></iframe>`;

  return (
    <Sheet title={t('feeds.website.embed')} {...sheet}>
      <Text>{t('feeds.website.embedHow')}</Text>
      <ChipRow wrap>
        {schemes.map(scheme => (
          <Chip
            key={scheme}
            label={t(`feeds.website.${scheme}`)}
            selected={scheme === chosen}
            onPress={() => setChosen(scheme)}
          />
        ))}
      </ChipRow>
      <CopyBox text={snippet} label={t('feeds.website.copyCode')} />
      <Text variant="meta" color="inkSoft">
        {t('feeds.website.forDevelopers')}
      </Text>
    </Sheet>
  );
};
