import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { markMatches, mergeSpans } from '@/utils/searchText';

/** Emphasizes the words of `text` that hold a term of `query`. */
export function HighlightedText({ text, query }: { text: string; query: string }): ReactElement {
  if (query === '') return <Text>{text}</Text>;
  return (
    <Text>
      {mergeSpans(markMatches(text, query)).map((span, index) =>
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
