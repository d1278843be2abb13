import { createContext, type ReactElement, useContext } from 'react';

import { HighlightedText } from './HighlightedText';

/** As a context, a changed query renders only each line's text again, and not its controls. */
export const SearchQueryContext = createContext('');

export function LineText({ text }: { text: string }): ReactElement {
  return <HighlightedText text={text} query={useContext(SearchQueryContext)} />;
}
