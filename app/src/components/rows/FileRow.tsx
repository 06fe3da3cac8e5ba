import type { ReactElement } from 'react';
import { formatFileSize, joinDetails } from '../../format';
import type { Hue } from '../../theme';
import type { IconName } from '../Icon';
import { IconTile } from '../labels/IconTile';
import { Row, type RowProps } from './Row';

type Props = Omit<RowProps, 'title' | 'leading'> & {
  name: string;
  sizeBytes?: number;
  detail?: string;
};

const KINDS: { extensions: string[]; icon: IconName; hue: Hue }[] = [
  { extensions: ['PDF'], icon: 'file-pdf-box', hue: 'bad' },
  { extensions: ['DOC', 'DOCX'], icon: 'file-word-outline', hue: 'brand' },
  {
    extensions: ['CSV', 'XLS', 'XLSX'],
    icon: 'file-table-outline',
    hue: 'good',
  },
  {
    extensions: ['GIF', 'HEIC', 'JPEG', 'JPG', 'PNG'],
    icon: 'file-image-outline',
    hue: 'violet',
  },
];

export const FileRow = ({
  name,
  sizeBytes,
  detail,
  ...row
}: Props): ReactElement => {
  const extension = /\.(\w{1,5})$/.exec(name)?.[1]?.toUpperCase() ?? '';
  const kind = KINDS.find(({ extensions }) => extensions.includes(extension));
  return (
    <Row
      title={name}
      subtitle={joinDetails(
        extension,
        sizeBytes !== undefined && formatFileSize(sizeBytes),
        detail,
      )}
      numberOfLines={2}
      leading={
        <IconTile
          icon={kind?.icon ?? 'file-outline'}
          hue={kind?.hue ?? 'slate'}
          size={44}
        />
      }
      {...row}
    />
  );
};
