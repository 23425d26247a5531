import { Children, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';

const TOUCH_SLOP = 12;
const PAGE_CHANGE_FRACTION = 0.2;
const SETTLE_DURATION_MS = 220;

/**
 * react-native-pager-view, horizontal. As there, every child is mounted, and the selected page is a
 * position that does not follow its child when the children change.
 */
export function Pager({
  ref,
  initialPage = 0,
  scrollEnabled = true,
  onPageScroll,
  onPageScrollStateChanged,
  style,
  children,
}) {
  const [scroll, setScroll] = useState({ position: initialPage, isAnimated: false });
  const dragRef = useRef(null);
  const lastPage = Children.count(children) - 1;

  const emitState = (pageScrollState) =>
    onPageScrollStateChanged?.({ nativeEvent: { pageScrollState } });
  const emitScroll = (position) =>
    onPageScroll?.({ nativeEvent: { position: Math.floor(position), offset: position % 1 } });

  function settleOn(page) {
    setScroll({ position: page, isAnimated: true });
    emitState('settling');
  }

  function finishSettling(page) {
    emitScroll(page);
    emitState('idle');
  }

  useImperativeHandle(ref, () => ({
    setPage: settleOn,
    setPageWithoutAnimation: (page) => setScroll({ position: page, isAnimated: false }),
  }));

  function handlePointerDown({ isPrimary, clientX, clientY }) {
    if (isPrimary) {
      dragRef.current = { clientX, clientY, startPage: scroll.position, position: null };
    } else if (dragRef.current?.position === null) {
      dragRef.current = null;
    }
  }

  function handlePointerMove({ isPrimary, clientX, clientY, currentTarget }) {
    const drag = dragRef.current;
    if (!drag || !isPrimary || !scrollEnabled) {
      return;
    }
    const distance = drag.clientX - clientX;
    if (drag.position === null) {
      const verticalDistance = Math.abs(drag.clientY - clientY);
      if (verticalDistance > Math.max(TOUCH_SLOP, Math.abs(distance))) {
        dragRef.current = null;
      }
      if (!dragRef.current || Math.abs(distance) <= TOUCH_SLOP) {
        return;
      }
      emitState('dragging');
    }
    const position = drag.startPage + distance / currentTarget.clientWidth;
    drag.position = Math.min(lastPage, Math.max(0, position));
    setScroll({ position: drag.position, isAnimated: false });
    emitScroll(drag.position);
  }

  function handlePointerUp() {
    const { startPage, position = null } = dragRef.current ?? {};
    dragRef.current = null;
    if (position === null) {
      return;
    }
    const change = position - startPage;
    const page = startPage + (Math.abs(change) > PAGE_CHANGE_FRACTION ? Math.sign(change) : 0);
    if (page === position) {
      finishSettling(page);
    } else {
      settleOn(page);
    }
  }

  return (
    <View style={style}>
      <div
        data-testid="pager"
        style={{ position: 'absolute', inset: 0, overflow: 'clip', touchAction: 'none' }}
        onPointerDownCapture={handlePointerDown}
        onPointerMoveCapture={handlePointerMove}
        onPointerUpCapture={handlePointerUp}
        onPointerCancelCapture={handlePointerUp}
      >
        <div
          style={{
            height: '100%',
            transform: `translateX(${-100 * scroll.position}%)`,
            transition: scroll.isAnimated ? `transform ${SETTLE_DURATION_MS}ms ease-out` : 'none',
          }}
          onTransitionEnd={({ target, currentTarget }) =>
            target === currentTarget && finishSettling(scroll.position)
          }
        >
          {Children.map(children, (child, index) => (
            <View
              style={{
                position: 'absolute',
                left: `${100 * index}%`,
                width: '100%',
                height: '100%',
              }}
            >
              {child}
            </View>
          ))}
        </div>
      </div>
    </View>
  );
}
