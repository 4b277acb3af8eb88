import { phrase } from '../../engine/messages';
import { toast } from '../feedback/toast';
import { t } from '../words';
import { saveChange } from './saveQueue';
import type { Damage, StoredRecords } from './types';

/** Tells of each damaged row once. The row itself is left as it is. */
export function reportDamage({ damage, records }: StoredRecords<'reported'>): void {
  const keyOf = ({ place, key }: Damage): string => `${place}/${key}`;
  const news = damage.filter((row) => !records.reported.has(keyOf(row)));
  const losses = [...new Set(news.map((row) => row.place))].flatMap((place) =>
    place === 'reported'
      ? []
      : phrase(`storage.lost.${place}`, { count: news.filter((row) => row.place === place).length }),
  );
  if (losses.length === 0) return;
  toast.warning(t('storage.damaged'), t('storage.damagedDetail', { losses }));
  for (const row of news) saveChange({ place: 'reported', key: keyOf(row), value: true });
}
