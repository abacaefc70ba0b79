import { useState } from 'react';

import { formatByteCount } from '@/features/library/format-labels';
import { selectMissingSampleIds } from '@/features/playback/selectors';
import { selectProject } from '@/features/project/selectors';
import { selectCurrentPattern } from '@/features/selection/selectors';
import { useAppSelector } from '@/store/hooks';
import { formatCount, formatDuration, type Project } from '@polyrow/project';
import {
  LabelButton,
  ModalSheet,
  NoticeBanner,
  SheetButtons,
  useIsLowWindow,
  type SheetProps,
} from '@polyrow/ui';

import {
  estimateExportBytes,
  findExportProblem,
  getRangeSeconds,
  isRenderedTrack,
  listStemFiles,
  listUsedReturns,
  type ExportOptions,
} from '../export-plan';
import { useExportJob } from '../hooks/useExportJob';
import { ExportOptionsForm } from './ExportOptionsForm';
import { ExportProgress } from './ExportProgress';
import { ExportResult } from './ExportResult';

const DEFAULT_OPTIONS: ExportOptions = {
  content: 'mix',
  range: { kind: 'song' },
  sampleRate: 48000,
  bitDepth: 24,
  includeTail: false,
  includeReturns: false,
};

export function ExportSheet({ isOpen, onClose }: Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  if (!isOpen) return null;
  return <OpenExportSheet chosenOptions={options} onOptionsChange={setOptions} onClose={onClose} />;
}

interface OpenExportSheetProps {
  chosenOptions: ExportOptions;
  onOptionsChange: (options: ExportOptions) => void;
  onClose: () => void;
}

function OpenExportSheet({ chosenOptions, onOptionsChange, onClose }: OpenExportSheetProps) {
  const project = useAppSelector(selectProject);
  const pattern = useAppSelector(selectCurrentPattern);
  const { job, startExport, cancelExport, resetExport, shareFile } = useExportJob();
  const isLowWindow = useIsLowWindow();

  const isPatternRange = chosenOptions.range.kind === 'pattern';
  const options: ExportOptions = isPatternRange
    ? { ...chosenOptions, range: { kind: 'pattern', patternId: pattern.id } }
    : chosenOptions;
  const isRunning = job.phase === 'rendering' || job.phase === 'packing';
  const isChoosing = job.phase === 'idle' || job.phase === 'failed';
  const problem = findExportProblem(project, options);
  const sizeText = formatByteCount(
    estimateExportBytes(project, { ...options, includeTail: false }),
  );
  const contentText =
    options.content === 'mix'
      ? 'the mix'
      : formatCount(listStemFiles(project, options.includeReturns).length, 'stem');
  const detail = `${isPatternRange ? pattern.name : project.name} · ${formatDuration(getRangeSeconds(project, options.range))} · WAV`;
  const sharedPath = job.phase === 'finished' ? job.sharedPath : null;

  function renderButtons() {
    if (isRunning)
      return (
        <LabelButton
          label="Cancel export"
          variant="secondary"
          size="large"
          onPress={cancelExport}
        />
      );
    if (job.phase === 'finished')
      return (
        <SheetButtons
          cancelLabel="Done"
          onCancel={onClose}
          confirmLabel={sharedPath === null ? 'Try again' : 'Share again'}
          confirmIcon={sharedPath === null ? 'refresh' : 'share-outline'}
          onConfirm={sharedPath === null ? resetExport : () => shareFile(sharedPath)}
        />
      );
    return (
      <LabelButton
        label={`Export ${contentText} · ${sizeText}`}
        icon="share-outline"
        size="large"
        isDisabled={problem !== null}
        onPress={() => startExport(project, options)}
      />
    );
  }

  return (
    <ModalSheet
      isOpen
      isPersistent={isRunning}
      onClose={isRunning ? cancelExport : onClose}
      title="Export"
      detail={detail}
      footer={renderButtons()}
    >
      {job.phase === 'failed' && (
        <NoticeBanner tone="error" title="Could not export" detail={job.message} />
      )}
      {isChoosing && problem !== null && (
        <NoticeBanner tone="warning" title="This cannot be exported" detail={problem} />
      )}
      {isChoosing && <OmissionNotices project={project} />}
      {(isChoosing || (isRunning && !isLowWindow)) && (
        <ExportOptionsForm
          options={options}
          patternId={pattern.id}
          hasUsedReturns={listUsedReturns(project).length > 0}
          isLocked={isRunning}
          onChange={(changes) => onOptionsChange({ ...options, ...changes })}
        />
      )}
      {isRunning && (
        <ExportProgress
          title={`${job.phase === 'packing' ? 'Packing' : 'Rendering'} ${contentText}`}
          progress={job.progress}
          secondsLeft={job.secondsLeft}
          sizeText={sizeText}
          tracks={project.tracks.filter(isRenderedTrack)}
        />
      )}
      {job.phase === 'finished' && (
        <ExportResult
          result={job.result}
          isOutOfSpace={sharedPath === null}
          onShareFile={shareFile}
        />
      )}
    </ModalSheet>
  );
}

function OmissionNotices({ project }: { project: Project }) {
  const missingSampleCount = useAppSelector(selectMissingSampleIds).length;
  const midiTrackNames = project.tracks
    .filter((track) => !isRenderedTrack(track))
    .map((track) => track.name);
  return (
    <>
      {midiTrackNames.length > 0 && (
        <NoticeBanner
          tone="info"
          title="MIDI tracks are not rendered"
          detail={midiTrackNames.join(', ')}
        />
      )}
      {missingSampleCount > 0 && (
        <NoticeBanner
          tone="warning"
          title={`${formatCount(missingSampleCount, 'sample')} missing`}
          detail="Missing samples are silent. Relink them in the Sound tab."
        />
      )}
    </>
  );
}
