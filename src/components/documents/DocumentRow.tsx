import { documentName, type FoundDocument } from '@quoin/contract/documents';
import { View } from 'react-native';
import { documentLink } from '@/documents/links';
import type { ShownDocument } from '@/documents/listing';
import { plural } from '@/lib/plural';
import { defineStyles, SPACE, useLargeText } from '@/theme';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { DocumentBadges } from './DocumentBadges';
import { PageThumbnail } from './PageThumbnail';
import { factsOf, referenceOf } from './wording';

interface DocumentRowProps {
  document: ShownDocument;
  /** Where a search has found its words on the pages. */
  found: Pick<FoundDocument, 'matches' | 'matchingPages'> | undefined;
  onMenu: (documentId: string) => void;
}

export function DocumentRow({ document, found, onMenu }: DocumentRowProps) {
  const styles = useStyles();
  const largeText = useLargeText();
  const { matches = [], matchingPages = 0 } = found ?? {};
  const linkTo = (page?: number) => documentLink(document.projectId, document.id, { page });
  return (
    <>
      <ListRow
        code={referenceOf(document)}
        title={document.title}
        subtitle={factsOf(document)}
        leading={!largeText && <PageThumbnail document={document} />}
        trailing={
          <IconButton
            variant="quiet"
            icon="ellipsis-vertical"
            label={`More for ${documentName(document)}`}
            onPress={() => onMenu(document.id)}
          />
        }
        link={linkTo(matches[0]?.page)}
      >
        <DocumentBadges document={document} />
      </ListRow>
      <View style={styles.matches}>
        {matches.map(({ page, excerpt }) => (
          <ListRow key={page} title={`Page ${page}`} subtitle={excerpt} link={linkTo(page)} />
        ))}
        {matchingPages > matches.length && (
          <Text variant="caption" style={styles.more}>
            And {plural(matchingPages - matches.length, 'more page')}. Add a word to narrow it down.
          </Text>
        )}
      </View>
    </>
  );
}

const useStyles = defineStyles((palette) => ({
  matches: { paddingLeft: SPACE.md, borderLeftWidth: 3, borderColor: palette.hairline },
  more: { paddingVertical: SPACE.sm },
}));
