import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Icon, Touchable } from '@/components/atoms';
import { Notice } from '@/components/molecules';
import { useDuplicateGroup } from '@/screens/Duplicates/queries';
import { useFormatters } from '@/translations/useFormatters';
import { MemberTile } from './MemberTile';
import { useStyles } from './styles';
import { useMemberActions } from './useMemberActions';

/** Compare pages through the rest. */
const MAX_SHOWN_MEMBER_COUNT = 6;

function TextButton({ icon, title, onPress }) {
  const styles = useStyles();
  return (
    <Touchable label={title} style={styles.textButton} onPress={onPress}>
      <Icon name={icon} size={20} />
      <AppText variant="chip" style={styles.shrinking}>
        {title}
      </AppText>
    </Touchable>
  );
}

function GroupContent({ group }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const navigation = useNavigation();
  const { openMemberMenu, setSkipped } = useMemberActions(group);
  const { groupId, state, members, files } = group;
  const markedBytes = members.reduce(
    (sum, { isMarked, sizeBytes }) => sum + isMarked * sizeBytes,
    0,
  );
  const outcome =
    markedBytes > 0
      ? t('duplicates:group.frees', { size: formatBytes(markedBytes) })
      : t(`duplicates:group.states.${state}`);
  const hiddenMember = members[MAX_SHOWN_MEMBER_COUNT];
  const openCompare = (rowId) => navigation.navigate('DuplicateCompare', { groupId, rowId });

  return (
    <View style={[styles.card, state !== 'open' && styles.inactiveCard]}>
      <View style={styles.cardRow}>
        <AppText role="heading" variant="label" style={styles.cardTitle}>
          {`${t('common:fileCount', { count: members.length })} · ${outcome}`}
        </AppText>
        {members.length > 1 && (
          <TextButton
            icon="compare"
            title={t('duplicates:compare.title')}
            onPress={() => openCompare(members[1].rowId)}
          />
        )}
      </View>
      {state === 'stale' && (
        <Notice title={t('duplicates:group.stale')} hasOutline={false} style={styles.cardNotice} />
      )}
      <View style={styles.members}>
        {files.map((file) => {
          const member = members.find(({ rowId }) => rowId === file.rowId);
          return (
            <MemberTile
              key={file.rowId}
              file={file}
              member={member}
              groupState={state}
              onPress={() => openMemberMenu(member, file)}
            />
          );
        })}
      </View>
      <View style={styles.cardRow}>
        {state === 'open' && (
          <TextButton
            icon="debug-step-over"
            title={t('duplicates:group.skip')}
            onPress={() => setSkipped(true)}
          />
        )}
        {state === 'skipped' && (
          <TextButton
            icon="undo"
            title={t('duplicates:group.include')}
            onPress={() => setSkipped(false)}
          />
        )}
        {hiddenMember && (
          <TextButton
            icon="image-multiple-outline"
            title={t('duplicates:group.more', { count: members.length - MAX_SHOWN_MEMBER_COUNT })}
            onPress={() => openCompare(hiddenMember.rowId)}
          />
        )}
      </View>
    </View>
  );
}

/** Loads its own group, so that the list holds only ids however long it is. */
export function GroupCard({ groupId }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { data: group, error, refetch } = useDuplicateGroup(groupId, MAX_SHOWN_MEMBER_COUNT);

  return (
    <View style={styles.column}>
      {error && (
        <Notice title={formatError(error)} style={styles.cardNotice}>
          <Button size="small" title={t('common:retry')} onPress={() => refetch()} />
        </Notice>
      )}
      {!error && group === undefined && <View style={styles.placeholder} />}
      {!error && group && group.state !== 'resolved' && <GroupContent group={group} />}
    </View>
  );
}
