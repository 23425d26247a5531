import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

/** react-native-pager-view for screen tests. Prop `page` is the page that it shows. */
export function TestPager({ ref, initialPage, onPageSelected, ...pagerProps }) {
  const [page, setPage] = useState(initialPage);
  useImperativeHandle(ref, () => ({ setPage, setPageWithoutAnimation: setPage }));

  function handlePageSelected(event) {
    setPage(event.nativeEvent.position);
    onPageSelected(event);
  }

  return <View testID="pager" page={page} onPageSelected={handlePageSelected} {...pagerProps} />;
}

/** react-native-video for screen tests. Prop `seekTime` is the target of its last seek. */
export function TestVideo({ ref, ...videoProps }) {
  const [seekTime, seek] = useState(null);
  useImperativeHandle(ref, () => ({ seek }));
  return <View testID="video" seekTime={seekTime} {...videoProps} />;
}
