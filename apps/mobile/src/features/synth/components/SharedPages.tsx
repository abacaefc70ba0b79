import { SUB_FILTER_MODELS } from '@polyrow/project';

import { useSynthLayout } from '../hooks/useSynthLayout';
import {
  GrowingRow,
  PageSection,
  SynthEnvelopeGraph,
  SynthEnvelopeKnobs,
  SynthFilterGraph,
  SynthKnobs,
  useIsSideBySide,
} from './SynthControls';

// FilterPage, EnvelopesPage and MainGraphs need the parameters of defineSynthFilter.

const PAIRED_GRAPH_HEIGHT = 68;

export function MainGraphs() {
  return (
    <GrowingRow>
      <SynthFilterGraph models={SUB_FILTER_MODELS} />
      <SynthEnvelopeGraph idPrefix="amp" name="Amp" />
    </GrowingRow>
  );
}

export function FilterPage() {
  const isEnvelopesPageShown = useSynthLayout() === 'panel';
  return (
    <PageSection
      leading={
        <GrowingRow>
          <SynthFilterGraph models={SUB_FILTER_MODELS} />
          {!isEnvelopesPageShown && <SynthEnvelopeGraph idPrefix="filter" name="Filter" />}
        </GrowingRow>
      }
    >
      <SynthKnobs
        controls={[
          'cutoff',
          'resonance',
          'drive',
          'filterEnvAmount',
          'keyTracking',
          'velocityToCutoff',
        ]}
        columnCount={4}
        choice="filterType"
      />
    </PageSection>
  );
}

export function EnvelopesPage() {
  const graphProps = { hasReadouts: false, height: PAIRED_GRAPH_HEIGHT };
  const ampGraph = <SynthEnvelopeGraph {...graphProps} idPrefix="amp" name="Amp" />;
  const filterGraph = <SynthEnvelopeGraph {...graphProps} idPrefix="filter" name="Filter" />;
  // Beside the knobs, each graph is level with its own.
  const graphs = useIsSideBySide() ? (
    <>
      <GrowingRow>{ampGraph}</GrowingRow>
      <GrowingRow>{filterGraph}</GrowingRow>
    </>
  ) : (
    <GrowingRow>
      {ampGraph}
      {filterGraph}
    </GrowingRow>
  );
  return (
    <PageSection leading={graphs}>
      <SynthEnvelopeKnobs idPrefix="amp" />
      <SynthEnvelopeKnobs idPrefix="filter" />
    </PageSection>
  );
}

/** The amp envelope, the voice mode and the knobs in controls, for an engine without a filter. */
export function VoiceSection({ controls }: { controls: readonly string[] }) {
  return (
    <PageSection
      leading={
        <GrowingRow>
          <SynthEnvelopeGraph idPrefix="amp" name="Amp" hasReadouts={false} />
        </GrowingRow>
      }
    >
      <SynthEnvelopeKnobs idPrefix="amp" />
      <SynthKnobs controls={controls} columnCount={controls.length + 2} choice="voiceMode" />
    </PageSection>
  );
}
