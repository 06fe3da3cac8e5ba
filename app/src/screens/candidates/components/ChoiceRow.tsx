import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckboxRow, MetaItem, Text } from '../../../components';
import { makeStyles } from '../../../theme';

type Props = {
  label: string;
  doubt?: { source: string };
  checked: boolean;
  onChange: (checked: boolean) => void;
  children: ReactNode;
};

/** A detail that the user may take or leave. */
export const ChoiceRow = ({
  label,
  doubt,
  children,
  ...choice
}: Props): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <CheckboxRow
      title={label}
      titleVariant="meta"
      titleColor="inkSoft"
      subtitle={<Text>{children}</Text>}
      style={doubt && styles.amber}
      {...choice}
    >
      {doubt && (
        <MetaItem
          icon="alert"
          color="amberInk"
          numberOfLines={2}
          label={t('candidates.review.spoken', doubt)}
        />
      )}
    </CheckboxRow>
  );
};

const useStyles = makeStyles(colors => ({
  amber: { backgroundColor: colors.amberWash },
}));
