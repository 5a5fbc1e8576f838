import { findSearchMatches } from '@tachles/common';
import { UserText } from '../../../components/ui';

/** A UserText that highlights the matches of `searchQuery`, if there is one. */
export function SearchableText({ text, searchQuery, ...props }) {
  return <UserText text={text} highlights={searchQuery ? findSearchMatches(text, searchQuery) : []} {...props} />;
}
