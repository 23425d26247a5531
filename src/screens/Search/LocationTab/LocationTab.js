import { useTranslation } from 'react-i18next';
import { Button } from '@/components/atoms';
import { EmptyState, LoadingState } from '@/components/molecules';
import { useFile } from '@/store/useFile';
import { NearbyResults } from './NearbyResults';
import { ReferenceChooser } from './ReferenceChooser';

function ReferenceArea({ rowId, onClearReference, ...resultsProps }) {
  const { t } = useTranslation();
  const reference = useFile(rowId);

  if (reference === undefined) {
    return <LoadingState />;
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
