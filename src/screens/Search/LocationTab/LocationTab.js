import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/atoms';
import { EmptyState, LoadingState } from '@/components/molecules';
import { useFile } from '@/store/useFile';
import { NearbyResults } from './NearbyResults';
import { ReferenceChooser } from './ReferenceChooser';

function ReferenceArea({ scope, rowId, onChangeReference }) {
  const { t } = useTranslation();
  const reference = useFile(rowId);

  if (reference === undefined) {
    return <LoadingState />;
  }
  if (reference === null || reference.lat === null) {
    const title = reference ? t('search:noLocation') : t('location:referenceMissing');
    return (
      <EmptyState icon="map-marker-off-outline" title={title}>
        <Button variant="primary" title={t('location:chooseAnother')} onPress={onChangeReference} />
      </EmptyState>
    );
  }
  return (
    <NearbyResults scope={scope} reference={reference} onChangeReference={onChangeReference} />
  );
}

export function LocationTab({ scope, referenceRowId = null }) {
  const [rowId, setRowId] = useState(referenceRowId);
  return rowId === null ? (
    <ReferenceChooser scope={scope} onChoose={setRowId} />
  ) : (
    <ReferenceArea scope={scope} rowId={rowId} onChangeReference={() => setRowId(null)} />
  );
}
