import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Icon } from '@/components/atoms';
import { ButtonRow } from '@/components/molecules';
import { useAppStores } from '@/store/AppContext';
import { useFormatters } from '@/translations/useFormatters';
import { getSourceState } from './sourceStates';
import { useStyles } from './styles';
import { useSourceActions } from './useSourceActions';

const ICONS = {
  unreachable: 'lan-disconnect',
  emptied: 'folder-question-outline',
  revoked: 'folder-lock',
  stopped: 'alert',
  paused: 'pause',
};

const MAX_ACTION_COUNT = 2;

function NoticeContent({ source, state }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { runAction } = useSourceActions(source);
  const hasNoThumbnails = state.name === 'unreachable' && source.fileCount === 0;
  const messageName = hasNoThumbnails ? 'unreachableEmpty' : state.name;
  const message =
    state.name === 'stopped'
      ? formatError({ code: source.errorCode })
      : t(`sources:notice.messages.${messageName}`);

  return (
    <View aria-live="polite" style={styles.notice}>
      <View style={styles.noticeTexts}>
        <Icon name={ICONS[state.name]} color={source.errorCode ? 'dangerText' : 'foreground'} />
        <View style={styles.flexible}>
          <AppText variant="bodyStrong" maxFontSizeMultiplier={1.4}>
            {t(`sources:notice.titles.${state.name}`)}
          </AppText>
          <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.4}>
            {message}
          </AppText>
        </View>
      </View>
      <ButtonRow style={styles.noticeActions}>
        {state.actionNames.slice(0, MAX_ACTION_COUNT).map((actionName) => (
          <Button
            key={actionName}
            size="small"
            title={t(`sources:actions.${actionName}`)}
            onPress={() => runAction(actionName)}
          />
        ))}
      </ButtonRow>
    </View>
  );
}

/**
 * A banner that says what is wrong with a source and what to do. Nothing while all is well, or for an
 * unindexed source, which the Browser's empty state explains.
 */
function SourceNoticeView({ sourceId }) {
  const source = useAppStores().sources.getSource(sourceId);
  const state = source && getSourceState(source);
  return state && state.name in ICONS ? <NoticeContent source={source} state={state} /> : null;
}

export const SourceNotice = observer(SourceNoticeView);
