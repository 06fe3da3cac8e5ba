import type { ReactNode } from 'react';
import { MetaItem } from '../../components';

type Props = { warnings: readonly string[] };

export const WarningLines = ({ warnings }: Props): ReactNode =>
  warnings.map(warning => (
    <MetaItem key={warning} icon="alert" color="amberInk" label={warning} />
  ));
