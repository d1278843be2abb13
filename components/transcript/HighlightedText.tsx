import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { normalizeSearchText, splitSearchTerms } from '@/utils/searchText';

/** Emphasizes the words of `text` that hold a term of `query`. */
export function HighlightedText({ text, query }: { text: string; query: string }): ReactElement {
  if (query === '') return <Text>{text}</Text>;
  const terms = splitSearchTerms(query);
  return (
    <Text>
      {(text.match(/\S+\s*/g) ?? []).map((word, index) =>
        terms.some((term) => normalizeSearchText(word).includes(term)) ? (
          <Text key={index} variant="label" color="primary">
            {word}
          </Text>
        ) : (
          word
        ),
      )}
    </Text>
  );
}
