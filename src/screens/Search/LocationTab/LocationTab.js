import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/atoms';
import { EmptyState, LoadingState } from '@/components/molecules';
import { useLocationAccess } from '@/screens/LocationAccess/useLocationAccess';
import { useAppStores } from '@/store/AppContext';
import { useFile } from '@/store/useFile';
import { NearbyResults } from './NearbyResults';
import { ReferenceChooser } from './ReferenceChooser';

/** After the permission is granted, the location appears when the file has been read again. */
function HiddenLocationState({ hasLocationAccess }) {
  const { t } = useTranslation();
  const ensureLocationAccess = useLocationAccess();
  return (
    <EmptyState
      icon="map-marker-question-outline"
      title={hasLocationAccess ? t('location:hidden.pendingTitle') : t('location:hidden.title')}
      message={hasLocationAccess ? t('location:hidden.pending') : t('location:noPlaces.hidden')}
    >
      {!hasLocationAccess && (
        <Button
          variant="primary"
          title={t('location:noPlaces.allow')}
          onPress={() => ensureLocationAccess()}
        />
      )}
    </EmptyState>
  );
}

function ReferenceAreaView({ rowId, onClearReference, ...resultsProps }) {
  const { t } = useTranslation();
  const { hasLocationAccess } = useAppStores().sources;
  const reference = useFile(rowId);

  if (reference === undefined) {
    return <LoadingState />;
  }
  if (reference?.lat === null && (!hasLocationAccess || reference.isLocationRedacted)) {
    return <HiddenLocationState hasLocationAccess={hasLocationAccess} />;
  }
  if (reference === null || reference.lat === null) {
    const title = reference ? t('search:noLocation') : t('location:referenceMissing');
    return (
      <EmptyState icon="map-marker-off-outline" title={title}>
        <Button variant="primary" title={t('location:chooseAnother')} onPress={onClearReference} />
      </EmptyState>
    );
  }
  return (
    <NearbyResults reference={reference} onChangeReference={onClearReference} {...resultsProps} />
  );
}

const ReferenceArea = observer(ReferenceAreaView);

/** `referenceRowId` is null until the user has chosen a photo. */
export function LocationTab({
  scope,
  referenceRowId,
  radiusKm,
  onChangeReference,
  onChangeRadius,
}) {
  if (referenceRowId === null) {
    return <ReferenceChooser scope={scope} onChoose={onChangeReference} />;
  }
  return (
    <ReferenceArea
      scope={scope}
      rowId={referenceRowId}
      radiusKm={radiusKm}
      onChangeRadius={onChangeRadius}
      onClearReference={() => onChangeReference(null)}
    />
  );
}
