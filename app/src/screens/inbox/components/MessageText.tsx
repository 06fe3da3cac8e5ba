import type { EmailMessage } from '@deskhand/core';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LinkButton, Span, Text } from '../../../components';
import { openWebLink } from '../../../services/contactLinks';
import { spacing } from '../../../theme';
import { splitQuoted } from '../quotedText';

type Props = { email: Pick<EmailMessage, 'subject' | 'bodyText'> };

const webAddress = /<?(https?:\/\/[^\s<>"]{0,2000}[\w/=#-])>?/;

/** The whole host is always on show, so a link cannot pass for another site's. */
const shorten = (address: string): string =>
  address.replace(/^https?:\/\/([^/]*\/.{12}).{3,}/, '$1…');

function withLinks(text: string): ReactNode[] {
  return text.split(webAddress).map((piece, index) =>
    index % 2 === 0 ? (
      piece
    ) : (
      <Span
        key={index}
        role="link"
        color="brandInk"
        style={styles.link}
        onPress={() => openWebLink(piece)}
      >
        {shorten(piece)}
      </Span>
    ),
  );
}

const Quote = ({ text }: { text: string }): ReactElement => {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <>
      <View style={styles.toggle}>
        <LinkButton
          small
          color="inkSoft"
          label={t(
            shown ? 'inbox.message.hideQuoted' : 'inbox.message.showQuoted',
          )}
          onPress={() => setShown(!shown)}
        />
      </View>
      {shown && (
        <Text selectable color="inkSoft">
          {withLinks(text)}
        </Text>
      )}
    </>
  );
};

/** A line or two quoted between answers is what those answers are about. */
const maxUnfoldedQuote = 200;

export const MessageText = ({
  email: { subject, bodyText },
}: Props): ReactElement[] => {
  const passages = useMemo(
    () => splitQuoted(subject, bodyText),
    [subject, bodyText],
  );
  return passages.map(({ quoted, text }, index) =>
    quoted &&
    (index === passages.length - 1 || text.length > maxUnfoldedQuote) ? (
      <Quote key={index} text={text} />
    ) : (
      <Text key={index} selectable color={quoted ? 'inkSoft' : 'ink'}>
        {withLinks(text)}
      </Text>
    ),
  );
};

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
  toggle: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
