import { Fragment, useRef } from 'react';
import { ScrollView } from 'react-native-gesture-handler';
import { AppText, Icon, Touchable } from '@/components/atoms';
import { styles } from './styles';

/** The directories from the source down to `path`. `onPressAncestor` receives the path of one. */
export function Breadcrumb({ sourceName, path, onPressAncestor }) {
  const scrollRef = useRef(null);
  const segments = path === '' ? [] : path.split('/');
  const names = [sourceName, ...segments];

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollRef.current.scrollToEnd({ animated: false })}
      style={styles.breadcrumb}
      contentContainerStyle={styles.crumbs}
    >
      {names.slice(0, -1).map((name, depth) => (
        <Fragment key={depth}>
          <Touchable
            label={name}
            onPress={() => onPressAncestor(segments.slice(0, depth).join('/'))}
            style={styles.crumb}
          >
            <AppText style={styles.ancestorName}>{name}</AppText>
          </Touchable>
          <Icon name="chevron-right" size={18} color="secondaryText" />
        </Fragment>
      ))}
      <AppText variant="bodyStrong">{names.at(-1)}</AppText>
    </ScrollView>
  );
}
