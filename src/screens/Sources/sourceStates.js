import { countUnreadableItems } from '@/services/indexing/progress';

/**
 * How each state of a source is shown. A state that `isRoutine` has no stamp. The first of
 * `actionNames` is the one to try first.
 */
const STATES = {
  ready: { labelName: 'ready', isRoutine: true, actionNames: ['rescan'] },
  indexing: { labelName: 'indexing', isRoutine: true, actionNames: ['pause'] },
  paused: { labelName: 'paused', actionNames: ['resume'], hasCardAction: true },
  unindexed: { labelName: 'idle', actionNames: ['index'], hasCardAction: true },
  unreachable: { labelName: 'unavailable', actionNames: ['retry', 'locate'], hasCardAction: true },
  emptied: {
    labelName: 'unavailable',
    actionNames: ['confirmEmpty', 'retry', 'locate'],
    hasCardAction: true,
  },
  revoked: {
    labelName: 'error',
    labelVariant: 'danger',
    actionNames: ['grant'],
    hasCardAction: true,
  },
  stopped: {
    labelName: 'error',
    labelVariant: 'danger',
    actionNames: ['retry'],
    hasCardAction: true,
  },
};

function getStateName({ status, errorCode, fileCount }) {
  switch (status) {
    case 'idle':
      return fileCount > 0 ? 'paused' : 'unindexed';
    case 'unavailable':
      return errorCode === 'EMPTY_LISTING' ? 'emptied' : 'unreachable';
    case 'error':
      return errorCode === 'ACCESS_REVOKED' ? 'revoked' : 'stopped';
    default:
      return status;
  }
}

export function getSourceState(source) {
  const name = getStateName(source);
  return { name, ...STATES[name] };
}

export function getMenuActionNames(source) {
  return [
    ...getSourceState(source).actionNames,
    ...(countUnreadableItems(source) > 0 ? ['showUnreadable'] : []),
    ...(source.errorCode === null && source.fileCount > 0 ? ['saveSidecars'] : []),
    'rename',
    'favorite',
    'remove',
  ];
}
