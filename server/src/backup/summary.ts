import { countRows, type Manifest } from './format';

const formatCount = (
  count: number,
  singular: string,
  plural = `${singular}s`,
): string => `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;

export function describeContents(
  manifest: Manifest,
  fileCount: number,
): string {
  const agencies = formatCount(
    countRows(manifest, 'agencies'),
    'agency',
    'agencies',
  );
  const candidates = formatCount(
    countRows(manifest, 'candidates'),
    'candidate',
  );
  return `${agencies}, ${candidates} and ${formatCount(fileCount, 'file')}`;
}
