import { AppText } from '@/components/atoms';
import { useMetadataCoverage } from '@/store/queries/searchQueries';
import { useCoverageText } from './useCoverageText';

/** Says that some files of `scope` are unread, beside a count or a map that lacks them. */
export function CoverageNote({ scope, style }) {
  const { data: coverage } = useMetadataCoverage(scope);
  const text = useCoverageText({ coverage });
  return (
    text && (
      <AppText variant="captionStrong" style={style}>
        {text}
      </AppText>
    )
  );
}
