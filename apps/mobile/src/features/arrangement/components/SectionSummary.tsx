import { selectPatterns } from '@/features/project/selectors';
import { useAppSelector } from '@/store/hooks';
import { formatDuration, formatListNumber, type Section } from '@polyrow/project';
import { AppText } from '@polyrow/ui';

import { selectSectionSpans } from '../selectors';

interface SectionSummaryProps {
  section: Section;
  /** The row shows the repeat count nowhere else. */
  isCondensed: boolean;
}

/** Selects its duration itself, so that a new tempo renders this text and not the whole list. */
export function SectionSummary({ section, isCondensed }: SectionSummaryProps) {
  const patternNumber = useAppSelector((state) =>
    formatListNumber(selectPatterns(state).findIndex(({ id }) => id === section.patternId)),
  );
  const durationText = useAppSelector((state) => {
    const span = selectSectionSpans(state).find((entry) => entry.section.id === section.id);
    return span && formatDuration(span.durationSeconds);
  });
  const parts = [
    isCondensed && `×${section.repeats}`,
    `Pattern ${patternNumber}`,
    durationText,
    section.bpm !== null && `${section.bpm} BPM`,
  ];
  return (
    <AppText variant="caption" tone="muted" numberOfLines={isCondensed ? 2 : 1}>
      {parts.filter(Boolean).join(' · ')}
    </AppText>
  );
}
