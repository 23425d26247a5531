import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';
import { GroupCard } from './GroupCard';
import { PairCard } from './PairCard';
import { joinPairedGroupIds } from './pairedGroups';

// A card that changes its height after a tap must not scroll the list.
const LIST_PROPS = { maintainVisibleContentPosition: { disabled: true } };

const renderGroup = ({ item }) => <GroupCard groupIds={item} />;
const getPairKey = (pair) => JSON.stringify(pair);

export function GroupList({ groupIds, pairedGroupIds, header }) {
  const items = useMemo(
    () => joinPairedGroupIds(groupIds, pairedGroupIds),
    [groupIds, pairedGroupIds],
  );
  return (
    <FlashList
      data={items}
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
