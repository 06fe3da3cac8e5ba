import type { SearchQuery, SearchRow } from '@deskhand/core';
import { Fragment, memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import {
  keepFocusProps,
  MetaItem,
  Text,
  Touchable,
  useLargeText,
} from '../../../components';
import { WaitingMark } from '../../../components/connected';
import { formatRelativeTime } from '../../../format';
import { makeStyles, spacing } from '../../../theme';
import { rowDetails } from '../rowDetails';
import { MarkedText } from './MarkedText';
import { ResultPicture } from './ResultPicture';
import { SkillTags } from './SkillTags';

type Props = {
  row: SearchRow;
  query: SearchQuery;
  /** Undefined unless candidates are being selected. */
  checked?: boolean;
  /** Its record is open beside the list. */
  chosen?: boolean;
  disabled?: boolean;
  onPress: (row: SearchRow) => void;
  onLongPress?: (row: SearchRow) => void;
};

/** Rows are rebuilt on every store change, so they are compared by value. */
const arePropsEqual = (
  { row: previousRow, ...previousProps }: Props,
  { row, ...props }: Props,
): boolean =>
  shallowEqual(previousProps, props) &&
  (previousRow === row || JSON.stringify(previousRow) === JSON.stringify(row));

export const ResultRow = memo(
  ({
    row,
    query,
    checked,
    chosen,
    disabled,
    onPress,
    onLongPress,
  }: Props): ReactElement => {
    const styles = useStyles();
    const isLargeText = useLargeText();
    const details = rowDetails(row, query);
    const { matchingLine } = row;
    const tinted = checked || chosen;

    return (
      <Touchable
        feedback="tint"
        role={checked === undefined ? 'button' : 'checkbox'}
        aria-checked={checked}
        disabled={disabled}
        onPress={() => onPress(row)}
        onLongPress={onLongPress && (() => onLongPress(row))}
        style={[
          styles.row,
          tinted && styles.tinted,
          disabled && styles.disabled,
        ]}
        activeStyle={tinted ? styles.tinted : undefined}
        {...keepFocusProps}
      >
        <ResultPicture row={row} checked={checked} />
        <View style={styles.words}>
          <View style={styles.heading}>
            <Text
              variant="strong"
              style={isLargeText ? styles.largeName : styles.name}
            >
              <MarkedText
                query={query}
                field={row.type === 'job' ? 'title' : 'name'}
                text={row.name}
              />
            </Text>
            <WaitingMark id={row.id}>
              <Text variant="meta" color="inkSoft">
                {formatRelativeTime(row.lastActivityAt)}
              </Text>
            </WaitingMark>
          </View>
          {details.length > 0 && (
            <Text variant="meta" color="inkSoft" numberOfLines={2}>
              {details.map(({ field, text }, index) => (
                <Fragment key={index}>
                  {index > 0 && ' · '}
                  {field ? (
                    <MarkedText query={query} field={field} text={text} />
                  ) : (
                    text
                  )}
                </Fragment>
              ))}
            </Text>
          )}
          {query.hasTerms && <SkillTags row={row} query={query} />}
          {matchingLine ? (
            <View style={styles.line}>
              <MetaItem
                icon="file-document-outline"
                numberOfLines={2}
                label={
                  <MarkedText
                    query={query}
                    field="longText"
                    text={matchingLine}
                  />
                }
              />
            </View>
          ) : null}
        </View>
      </Touchable>
    );
  },
  arePropsEqual,
);

const useStyles = makeStyles(colors => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.cardX,
    paddingVertical: spacing.cardY,
  },
  tinted: { backgroundColor: colors.brandWash },
  disabled: { opacity: 0.5 },
  words: { flex: 1, justifyContent: 'center' },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  name: { flexGrow: 1, flexBasis: '50%' },
  // Without a flex basis, the time wraps to the next line before the name does.
  largeName: { flexGrow: 1, maxWidth: '100%' },
  line: { marginTop: 6 },
}));
