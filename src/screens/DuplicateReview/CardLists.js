import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { GroupCard } from './GroupCard';
import { PairCard } from './PairCard';

// A card that changes its height after a tap must not scroll the list.
const LIST_PROPS = { maintainVisibleContentPosition: { disabled: true } };

const renderGroup = ({ item }) => <GroupCard groupId={item} />;
const getPairKey = (pair) => JSON.stringify(pair);

export function GroupList({ groupIds, header }) {
  return (
    <FlashList
      data={groupIds}
      keyExtractor={String}
      renderItem={renderGroup}
      ListHeaderComponent={header}
      {...LIST_PROPS}
    />
  );
}

export function PairList({ pairs, header, onSideKept }) {
  const renderPair = useCallback(
    ({ item }) => <PairCard pair={item} onSideKept={onSideKept} />,
    [onSideKept],
  );
  return (
    <FlashList
      data={pairs}
      keyExtractor={getPairKey}
      renderItem={renderPair}
      ListHeaderComponent={header}
      {...LIST_PROPS}
    />
  );
}
