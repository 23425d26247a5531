import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/atoms';
import {
  ButtonRow,
  EmptyState,
  ErrorState,
  LoadingState,
  ScreenHeader,
} from '@/components/molecules';
import { ComparePanes } from '@/components/molecules/ComparePanes/ComparePanes';
import { ScreenLayout } from '@/components/templates';
import { joinTexts } from '@/screens/DuplicateReview/texts';
import { useFormatMember } from '@/screens/DuplicateReview/useFormatMember';
import { useMemberActions } from '@/screens/DuplicateReview/useMemberActions';
import { useDuplicateGroups } from '@/store/queries/duplicateQueries';
import { useStyles } from './styles';

/** Shows the kept file of `group` with one of its other members, and pages through those. */
function ComparisonView({ group, initialRowId, onBack }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const formatMember = useFormatMember();
  const { canKeep, canToggleMark, keepFile, toggleMark } = useMemberActions(group);
  const [rowId, setRowId] = useState(initialRowId);
  const [firstMember, ...otherMembers] = group.members;
  const index = Math.max(
    0,
    otherMembers.findIndex((other) => other.rowId === rowId),
  );
  const member = otherMembers[index];
  const hasPages = otherMembers.length > 1;
  const position = { position: index + 1, total: otherMembers.length };

  function getPaneDetails(file) {
    const texts = formatMember({
      member: file.rowId === member.rowId ? member : firstMember,
      file,
      groupState: group.state,
    });
    return {
      title: `${texts.directory} / ${file.name}`,
      details: joinTexts([texts.dimensions, texts.size, texts.format, texts.date]),
      status: texts.status,
      statusVariant: texts.statusVariant,
      notes: [texts.advantages, texts.reason],
    };
  }

  const renderPageButton = (step, icon, label) => (
    <IconButton
      icon={icon}
      label={label}
      isDisabled={!otherMembers[index + step]}
      onPress={() => setRowId(otherMembers[index + step].rowId)}
    />
  );

  const header = (
    <ScreenHeader
      title={t('duplicates:compare.title')}
      subtitle={
        hasPages ? t('duplicates:compare.position', position) : t('duplicates:compare.hint')
      }
      onBack={onBack}
    >
      {hasPages && renderPageButton(-1, 'chevron-left', t('duplicates:compare.previous'))}
      {hasPages && renderPageButton(1, 'chevron-right', t('duplicates:compare.next'))}
    </ScreenHeader>
  );

  const footer = (
    <ButtonRow style={styles.footer}>
      <Button
        size="small"
        title={member.isMarked ? t('duplicates:member.unmark') : t('duplicates:member.mark')}
        isDisabled={!canToggleMark(member)}
        onPress={() => toggleMark(member)}
      />
      <Button
        size="small"
        variant="primary"
        title={t('duplicates:member.keep')}
        isDisabled={!canKeep(member)}
        onPress={() => keepFile(member)}
      />
    </ButtonRow>
  );

  return (
    <ScreenLayout header={header} footer={footer}>
      <ComparePanes rowIds={[firstMember.rowId, member.rowId]} getPaneDetails={getPaneDetails} />
    </ScreenLayout>
  );
}

const Comparison = observer(ComparisonView);

export function DuplicateCompareScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { groupId, rowId } = route.params;
  const { data: [group] = [], error, isPending, refetch } = useDuplicateGroups([groupId]);

  if (!error && group?.members.length > 1) {
    return <Comparison group={group} initialRowId={rowId} onBack={navigation.goBack} />;
  }
  return (
    <ScreenLayout
      header={<ScreenHeader title={t('duplicates:compare.title')} onBack={navigation.goBack} />}
    >
      {error && <ErrorState error={error} onRetry={refetch} />}
      {isPending && <LoadingState />}
      {!error && !isPending && (
        <EmptyState icon="compare" title={t('duplicates:compare.gone')}>
          <Button variant="primary" title={t('common:done')} onPress={navigation.goBack} />
        </EmptyState>
      )}
    </ScreenLayout>
  );
}
