import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, IconButton, Thumbnail } from '@/components/atoms';
import { Notice } from '@/components/molecules';
import { findBetterMember } from '@/services/duplicates/keptFiles';
import { useDuplicateGroups } from '@/store/queries/duplicateQueries';
import { useFormatters } from '@/translations/useFormatters';
import { CardAction } from './CardAction';
import { CardLoader } from './CardLoader';
import { MemberRow } from './MemberRow';
import { arrangeCards, hasIdenticalMembers } from './pairedGroups';
import { useStyles } from './styles';
import { joinTexts, useShortenedPaths } from './texts';
import { useMemberActions } from './useMemberActions';

/** Compare pages through the rest. */
const MAX_SHOWN_MEMBER_COUNT = 6;

/** Returns `files` with each one directly after the first that has its bytes. */
function joinIdenticalFiles(files) {
  const hashes = [...new Set(files.map(({ hash }) => hash))];
  return hashes.flatMap((hash) => files.filter((file) => file.hash === hash));
}

/** Shows once what the files have in common. `sharedName` is null for versions with other names. */
function GroupHeader({ group, isIdentical, sharedName, actions }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { state, members, files } = group;
  const [file] = files;
  const markedMembers = members.filter((member) => member.isMarked);
  const markedBytes = markedMembers.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  const isQueued = state === 'open' && members.some(({ reason }) => reason === 'queued');
  const stateName = isQueued ? 'queued' : state;
  const outcome =
    markedMembers.length > 0
      ? t('duplicates:group.marked', {
          count: markedMembers.length,
          size: formatBytes(markedBytes),
        })
      : t(`duplicates:group.states.${stateName}`);
  const versionCount = t('duplicates:group.versions', { count: members.length });
  const details = isIdentical
    ? joinTexts([
        state === 'open' ? t('duplicates:group.identical') : outcome,
        // No-break spaces keep the dimensions on one line.
        file.width && `${file.width}\u00a0×\u00a0${file.height}`,
        formatBytes(file.sizeBytes),
      ])
    : joinTexts([sharedName && versionCount, outcome]);

  return (
    <View style={styles.cardHeader}>
      {isIdentical && <Thumbnail file={file} style={styles.thumbnail} />}
      <View style={styles.cardTitles}>
        <AppText role="heading" variant="bodyStrong" numberOfLines={2} maxFontSizeMultiplier={1.5}>
          {sharedName ?? versionCount}
        </AppText>
        <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.5}>
          {details}
        </AppText>
      </View>
      {members.length > 1 && (
        <View style={styles.cardButtons}>
          <IconButton
            icon="compare"
            label={t('duplicates:compare.title')}
            onPress={() => actions.openCompare(members[1])}
          />
          <IconButton
            icon="dots-vertical"
            label={t('duplicates:group.menu')}
            onPress={actions.openGroupMenu}
          />
        </View>
      )}
    </View>
  );
}

function CompanionHeader({ group }) {
  const actions = useMemberActions(group);
  return (
    <GroupHeader group={group} isIdentical sharedName={group.files[0].name} actions={actions} />
  );
}

/** Each row stands for a member of `group` and its companions in `companionGroups`. */
function GroupContent({ group, companionGroups }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const actions = useMemberActions(group);
  const { state, members } = group;
  const files = joinIdenticalFiles(group.files);
  const isIdentical = hasIdenticalMembers(group);
  const hasOneName = files.every(({ name }) => name === files[0].name);
  const sharedName = isIdentical || hasOneName ? files[0].name : null;
  const hasOneSource = members.every(({ sourceId }) => sourceId === members[0].sourceId);
  const pathTexts = useShortenedPaths(
    files.map((file) => (file.name === sharedName ? file.directoryPath : file.path)),
  );
  const betterMember = findBetterMember(group);
  const hiddenMember = members[MAX_SHOWN_MEMBER_COUNT];

  return (
    <View style={[styles.card, state !== 'open' && styles.inactiveCard]}>
      <GroupHeader
        group={group}
        isIdentical={isIdentical}
        sharedName={sharedName}
        actions={actions}
      />
      {companionGroups.map((other) => (
        <CompanionHeader key={other.groupId} group={other} />
      ))}
      {state === 'stale' && (
        <Notice title={t('duplicates:group.stale')} hasOutline={false} style={styles.cardNotice} />
      )}
      {files.map((file, index) => {
        const member = members.find(({ rowId }) => rowId === file.rowId);
        return (
          <MemberRow
            key={file.rowId}
            file={file}
            member={member}
            groupState={state}
            companionExtensions={companionGroups.map((other) => other.files[0].ext)}
            pathText={pathTexts[index]}
            isIdentical={isIdentical}
            isSourceShown={isIdentical || !hasOneSource}
            repeatsPrevious={file.hash !== null && file.hash === files[index - 1]?.hash}
            onPress={(directoryText) => actions.openMemberMenu(member, directoryText)}
          />
        );
      })}
      {hiddenMember && (
        <CardAction
          icon="image-multiple-outline"
          title={t('duplicates:group.more', { count: members.length - MAX_SHOWN_MEMBER_COUNT })}
          onPress={() => actions.openCompare(hiddenMember)}
        />
      )}
      {betterMember && (
        <CardAction
          icon="medal-outline"
          title={t('duplicates:better.keep')}
          onPress={() => actions.keepFile(betterMember)}
        />
      )}
      {state === 'skipped' && (
        <CardAction
          icon="undo"
          title={t('duplicates:group.include')}
          onPress={() => actions.setSkipped(false)}
        />
      )}
    </View>
  );
}

const isShown = ({ files, state }) => files.length > 0 && state !== 'resolved';

/** Loads its own groups, so that the list holds only ids. Several are the parts of a pair. */
export function GroupCard({ groupIds }) {
  return (
    <CardLoader
      query={useDuplicateGroups(groupIds, MAX_SHOWN_MEMBER_COUNT)}
      renderCard={(groups) =>
        arrangeCards(groups.filter(isShown)).map((card, index) => (
          <GroupContent key={index} {...card} />
        ))
      }
    />
  );
}
