import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { formatDuration } from '@polyrow/project';
import { colors, radii, sizes, spacing } from '@polyrow/theme';
import { AppText, Icon, IconButton, PressableBase } from '@polyrow/ui';

import { formatBpm, formatEditDate, formatSummary } from '../format-labels';
import type { LibraryEntry } from '../library-entry';
import { PatternThumbnail } from './PatternThumbnail';

const PICTURE_ASPECT_RATIO = 1.7;
const MAX_PICTURE_HEIGHT = 140;
const PROBLEM_LABELS = { damaged: 'Damaged', newerVersion: 'Needs an app update' };

interface ProjectCardProps {
  entry: LibraryEntry;
  width: number;
  isOpening: boolean;
  onOpen: (entry: LibraryEntry) => void;
  onOpenMenu: (entry: LibraryEntry) => void;
}

function getDateLabel({ unsavedEditAtMs, updatedAtMs }: LibraryEntry): string {
  if (unsavedEditAtMs !== null) return 'Unsaved edits';
  return updatedAtMs > 0 ? formatEditDate(updatedAtMs) : 'Date unknown';
}

export function ProjectCard({ entry, width, isOpening, onOpen, onOpenMenu }: ProjectCardProps) {
  const dateLabel = getDateLabel(entry);
  const facts =
    entry.status === 'ready' ? formatSummary(entry.summary) : PROBLEM_LABELS[entry.status];

  return (
    <View style={{ width }}>
      <PressableBase
        aria-label={`${entry.name}, ${facts}, ${dateLabel}`}
        aria-busy={isOpening}
        onPress={() => onOpen(entry)}
        onLongPress={() => onOpenMenu(entry)}
        style={styles.card}
      >
        <View
          style={[
            styles.picture,
            { height: Math.min(MAX_PICTURE_HEIGHT, width / PICTURE_ASPECT_RATIO) },
          ]}
        >
          {entry.status === 'ready' ? (
            <PatternThumbnail preview={entry.summary.preview} style={styles.thumbnail} />
          ) : (
            <Icon name="warning-outline" size={32} color={colors.warning} />
          )}
          {isOpening && <ActivityIndicator color={colors.primaryText} style={styles.spinner} />}
        </View>
        <View style={styles.texts}>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {entry.name}
          </AppText>
          {entry.status === 'ready' ? (
            <View style={styles.facts}>
              <AppText variant="field" tone="muted" isDense>
                {formatBpm(entry.summary.bpm)}
              </AppText>
              <AppText variant="field" tone="muted" isDense>
                {formatDuration(entry.summary.durationSeconds)}
              </AppText>
            </View>
          ) : (
            <AppText variant="captionMedium" tone="warning" isDense>
              {facts}
            </AppText>
          )}
          <AppText
            variant="caption"
            tone={entry.unsavedEditAtMs === null ? 'subtle' : 'warning'}
            isDense
            style={styles.date}
          >
            {dateLabel}
          </AppText>
        </View>
      </PressableBase>
      <IconButton
        icon="ellipsis-horizontal"
        iconSize={sizes.iconSmall}
        label={`Options for ${entry.name}`}
        color={colors.foregroundSubtle}
        onPress={() => onOpenMenu(entry)}
        style={styles.menuButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    backgroundColor: colors.surfaceLow,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    backgroundColor: colors.backgroundInset,
    borderBottomWidth: 1,
    borderBottomColor: colors.outline,
  },
  thumbnail: { flex: 1, alignSelf: 'stretch' },
  spinner: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  texts: { flexGrow: 1, gap: spacing.xxs, paddingHorizontal: 10, paddingVertical: spacing.sm },
  name: { flexGrow: 1 },
  facts: { flexDirection: 'row', justifyContent: 'space-between' },
  date: { marginRight: spacing.xl },
  menuButton: { position: 'absolute', right: -spacing.xxs, bottom: -6 },
});
