import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { AppText } from '@/components/atoms';
import { useOverlays } from '@/components/hooks';
import { ListRow, ScreenHeader, Sheet } from '@/components/molecules';
import { ScreenLayout, useListContentStyle } from '@/components/templates';
import notices from '../../../assets/notices.json';

function NoticeSheet({ notice, onClose }) {
  return (
    <Sheet title={notice.name} titleVariant="fileHeading" onDismiss={onClose}>
      <AppText variant="caption">{notice.text}</AppText>
    </Sheet>
  );
}

export function LicensesScreen({ navigation }) {
  const { t } = useTranslation();
  const { showOverlay } = useOverlays();
  const contentStyle = useListContentStyle();

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('settings:licenses.title')} onBack={navigation.goBack} />}
    >
      <FlatList
        data={notices}
        keyExtractor={(notice) => notice.name}
        contentContainerStyle={contentStyle}
        renderItem={({ item: notice }) => (
          <ListRow
            title={notice.name}
            subtitle={notice.license}
            hasChevron
            onPress={() => showOverlay(NoticeSheet, { notice })}
          />
        )}
      />
    </ScreenLayout>
  );
}
