import { z } from 'zod';

import { getSongSeconds, type Project } from '@polyrow/project';

import { createPatternPreview, findFullestPattern, patternPreviewSchema } from './pattern-preview';

const projectSummarySchema = z.object({
  bpm: z.number(),
  durationSeconds: z.number(),
  preview: patternPreviewSchema,
});

const commonFields = {
  id: z.string(),
  name: z.string(),
  updatedAtMs: z.number(),
  /** The time of the last journaled edit that no save holds. */
  unsavedEditAtMs: z.number().nullable(),
};

export const libraryEntrySchema = z.discriminatedUnion('status', [
  z.object({
    ...commonFields,
    status: z.literal('ready'),
    summary: projectSummarySchema,
    /** The size and modification time of the file that the entry describes. */
    fileSignature: z.string(),
  }),
  z.object({
    ...commonFields,
    status: z.enum(['damaged', 'newerVersion']),
    problem: z.string(),
    /** When the backup was saved; null without one. */
    backupSavedAtMs: z.number().nullable().default(null),
  }),
]);

export type ProjectSummary = z.infer<typeof projectSummarySchema>;
export type LibraryEntry = z.infer<typeof libraryEntrySchema>;

export function summarizeProject(project: Project): ProjectSummary {
  return {
    bpm: project.bpm,
    durationSeconds: getSongSeconds(project),
    preview: createPatternPreview(project, findFullestPattern(project)),
  };
}
