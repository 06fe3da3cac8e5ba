import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet, Row } from '../../../components';
import { useAppearance } from '../../../context/ThemeContext';
import { appearances } from '../../../theme';

export const AppearanceRow = (): ReactElement => {
  const { t } = useTranslation();
  const { appearance, setAppearance } = useAppearance();
  const [choosing, setChoosing] = useState(false);

  return (
    <>
      <Row
        chevron
        icon="theme-light-dark"
        hue="slate"
        title={t('more.appearance')}
        value={t(`more.appearances.${appearance}`)}
        onPress={() => setChoosing(true)}
      />
      <OptionSheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        title={t('more.appearance')}
        options={appearances.map(value => ({
          value,
          label: t(`more.appearances.${value}`),
        }))}
        value={appearance}
        onChange={setAppearance}
      />
    </>
  );
};
