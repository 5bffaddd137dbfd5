import type { Shot } from '@/core/api';
import type { I18n } from '@/i18n';

export function titleOf(shot: Shot, { t }: I18n): string {
  return shot.title ?? (shot.indexState === 'indexed' ? t('shot.untitled') : shot.name);
}

export function captionOf(shot: Shot, { t, format }: I18n): string {
  return [
    format.instant(shot.createdAt, 'date'),
    shot.indexState === 'indexed' && t(`category.${shot.category}`),
    shot.reviewState === 'archived' && t('shot.isArchived'),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** What a screen reader says for a thumbnail: all that the picture and its badges show. */
export function labelOf(shot: Shot, i18n: I18n): string {
  return [
    titleOf(shot, i18n),
    captionOf(shot, i18n),
    shot.hasReminder && i18n.t('shot.hasReminder'),
    shot.sensitive && i18n.t('shot.sensitive'),
  ]
    .filter(Boolean)
    .join(', ');
}

/** With a query, its matches are lit on the picture. */
