import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/atoms';
import { useOverlays } from '@/components/hooks';
import { MenuSheet } from '@/components/molecules';
import { getBaseName } from '@/core/paths';
import { useAppServices } from '@/store/AppContext';
import { useStyles } from './styles';

const SCOPE_ICONS = {
  all: 'folder-multiple-image',
  source: 'folder-image',
  directory: 'folder-outline',
  tag: 'tag-outline',
  rows: 'image-multiple-outline',
};

function isSameScope(left, right) {
  return left.type === right.type && left.sourceId === right.sourceId;
}

/** Offers all sources, each source, and `initialScope`, which the Browser may have narrowed. */
export function ScopeChooser({ scope, initialScope, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { sources } = useAppServices();
  const { showOverlay } = useOverlays();

  function getScopeName({ type, sourceId, path, tag, rowIds }) {
    switch (type) {
      case 'all':
        return t('common:allSources');
      case 'tag':
        return tag;
      case 'rows':
        return t('common:fileCount', { count: rowIds.length });
      default:
        return path ? getBaseName(path) : sources.getSource(sourceId)?.name;
    }
  }

  async function chooseScope() {
    const wideScopes = [
      { type: 'all' },
      ...sources.getSources().map((source) => ({ type: 'source', sourceId: source.id })),
    ];
    const scopes = wideScopes.some((option) => isSameScope(option, initialScope))
      ? wideScopes
      : [initialScope, ...wideScopes];
    const chosenScope = await showOverlay(MenuSheet, {
      title: t('search:scope.title'),
      items: scopes.map((option) => ({
        value: option,
        title: getScopeName(option),
        icon: SCOPE_ICONS[option.type],
      })),
      selectedValue: scopes.find((option) => isSameScope(option, scope)),
    });
    if (chosenScope) {
      onChange(chosenScope);
    }
  }

  const name = getScopeName(scope);
  return (
    <Chip
      icon="menu-down"
      title={name}
      label={t('search:scope.label', { name })}
      style={styles.scopeChip}
      onPress={chooseScope}
    />
  );
}
