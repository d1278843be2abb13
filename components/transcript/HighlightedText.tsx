import { createContext, type ReactElement, useContext } from 'react';

import { Text } from '@/components/ui/Text';
import { markMatches } from '@/utils/searchText';

/** As a context, a changed query renders only each line's text again, and not its controls. */
export const SearchQueryContext = createContext('');

/** Emphasizes the words of `text` that hold a term of the search query. */
export function HighlightedText({ text }: { text: string }): ReactElement {
  const query = useContext(SearchQueryContext);
  if (query === '') return <Text>{text}</Text>;
  return (
    <Text>
      {markMatches(text, query).map((span, index) =>
        span.isMatch ? (
          <Text key={index} variant="label" color="primary">
            {span.text}
          </Text>
        ) : (
          span.text
        ),
      )}
    </Text>
  );
}
